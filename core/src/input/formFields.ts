import { z } from 'zod';
import { MAX_FOLDER_NAME_LENGTH, MAX_WALLET_LABEL_LENGTH } from '../documents';
import { trimInvisibleCharacters } from './invisibleCharacters';
import { WALLET_IMPORT_MESSAGES } from './planWalletImport';

const trimmedTextSchema = z
  .string()
  .overwrite(text => trimInvisibleCharacters(text).replace(/\s+/g, ' '));

/** Lengths are in UTF-16 code units, as the Firestore rules count them. An empty label is null. */
export const walletLabelFieldSchema = trimmedTextSchema
  .refine(
    label => label.length <= MAX_WALLET_LABEL_LENGTH,
    WALLET_IMPORT_MESSAGES.label_too_long,
  )
  .transform(label => label || null);

export const folderNameFieldSchema = trimmedTextSchema
  .min(1, 'Enter a folder name')
  .refine(
    name => name.length <= MAX_FOLDER_NAME_LENGTH,
    `Use at most ${MAX_FOLDER_NAME_LENGTH} characters for the name`,
  );
