import { z } from 'zod';

export const MAX_FOLDER_NAME_LENGTH = 40;
export const MAX_PINNED_FOLDERS = 5;

/** The id of the built-in "All" list in links and widgets. It has no document. */
export const ALL_FOLDER_ID = 'all';

export const FOLDER_KINDS = [
  'manual',
  'by_status',
  'by_network',
  'by_dex',
  'by_wallet',
] as const;
export type FolderKind = (typeof FOLDER_KINDS)[number];

/** `users/{userId}/folders/{folderId}`. Written by its owner. */
export const folderSchema = z.object({
  id: z.string(),
  userId: z.string(),
  name: z.string().min(1).max(MAX_FOLDER_NAME_LENGTH),
  kind: z.enum(FOLDER_KINDS),
  ruleValue: z.string().nullable(),
  pinned: z.boolean(),
  pinOrder: z.int().nullable(),
  sortOrder: z.int(),
});
export type Folder = z.output<typeof folderSchema>;

/**
 * `users/{userId}/folderItems/{folderItemId}`. Written by its owner.
 * Holds membership and order in a manual folder, and order alone in a rule folder.
 */
export const folderItemSchema = z.object({
  folderId: z.string(),
  positionId: z.string(),
  order: z.int(),
});
export type FolderItem = z.output<typeof folderItemSchema>;

export function getFolderItemId(folderId: string, positionId: string): string {
  return `${folderId}_${positionId}`;
}
