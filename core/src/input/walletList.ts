import { compact } from 'es-toolkit';
import Papa from 'papaparse';
import { toChecksumAddress } from '../display';
import { MAX_WALLET_LABEL_LENGTH, type Wallet } from '../documents';
import type { Address } from '../networks';
import {
  removeInvisibleCharacters,
  trimInvisibleCharacters,
} from './invisibleCharacters';
import { isPossibleSecret } from './isPossibleSecret';
import { parseAddressInput } from './parseAddressInput';

export type WalletLineError =
  'invalid' | 'possible_secret' | 'label_too_long' | 'several_wallets';

type WalletEntry =
  | { kind: 'address'; address: Address; label: string | null }
  | { kind: 'ens_name'; name: string; label: string | null }
  | { kind: 'rejected'; error: WalletLineError };

/** text is the line as typed, or empty when it may be a secret. */
export type WalletLine = WalletEntry & { lineNumber: number; text: string };

const LINE_BREAK_PATTERN = /\r\n|[\r\n\u2028\u2029]/;

/** Spreadsheets may quote either cell, and add empty cells on both sides. */
const WALLET_FIRST_PATTERN = /^"?([^\s,;"]+)"?(?:[\s,;]+(.*))?$/;
const LABEL_FIRST_PATTERN = /^(.*[^\s,;])[\s,;]+"?(0x[0-9a-f]{40})"?$/i;
const EMPTY_CELLS_PATTERN = /^[\s,;]+|[\s,;]+$/g;
const NEEDS_QUOTES_PATTERN = /^[,;"]|[,;]$/;

/** A spreadsheet puts no space after its first delimiter, and a typed line does. */
const DELIMITER_PATTERN = /^[^\t,;]*([\t,;])(?! )/;
const HEADER_PATTERN = /^(?!.*(?:0x|\.)).*\b(?:address|wallet)/i;

/** Keeps the first two cells of a spreadsheet row, unless a later cell is a wallet. */
function dropExtraCells(text: string): string {
  const delimiter = DELIMITER_PATTERN.exec(text)?.[1];
  if (delimiter === undefined) {
    return text;
  }
  const cells = compact(Papa.parse<string[]>(text, { delimiter }).data.flat());
  const extraCells = cells.slice(2);
  const canDrop =
    extraCells.length > 0 &&
    extraCells.every(cell => parseAddressInput(cell).kind === 'invalid');
  return canDrop ? Papa.unparse([cells.slice(0, 2)]) : text;
}

function parseLabel(cell: string): string | null {
  const quotedText = /^"(.*)"$/.exec(cell)?.[1];
  return (
    trimInvisibleCharacters(quotedText?.replace(/""/g, '"') ?? cell) || null
  );
}

function splitCells(text: string) {
  const [, walletCell = '', labelCell = ''] =
    WALLET_FIRST_PATTERN.exec(text) ?? [];
  if (parseAddressInput(walletCell).kind !== 'invalid') {
    return { walletCell, labelCell };
  }
  const [, firstCell = '', lastCell = ''] =
    LABEL_FIRST_PATTERN.exec(text) ?? [];
  return { walletCell: lastCell, labelCell: firstCell };
}

function parseEntry(text: string): WalletEntry {
  const { walletCell, labelCell } = splitCells(dropExtraCells(text));
  const input = parseAddressInput(walletCell);
  if (input.kind === 'invalid' || input.kind === 'possible_secret') {
    return { kind: 'rejected', error: input.kind };
  }
  const label = parseLabel(labelCell);
  // An ENS name is a common label for an address, but not for another name.
  const labelKind = parseAddressInput(label?.split(/[\s,;]/)[0] ?? '').kind;
  if (labelKind === 'address' || labelKind === input.kind) {
    return { kind: 'rejected', error: 'several_wallets' };
  }
  if (label !== null && label.length > MAX_WALLET_LABEL_LENGTH) {
    return { kind: 'rejected', error: 'label_too_long' };
  }
  return { ...input, label };
}

function createSecretLine(lineNumber: number): WalletLine {
  return { kind: 'rejected', error: 'possible_secret', lineNumber, text: '' };
}

function dropHeaderRow(lines: WalletLine[]): WalletLine[] {
  const [firstLine, ...otherLines] = lines;
  const hasHeader =
    otherLines.length > 0 && HEADER_PATTERN.test(firstLine?.text ?? '');
  return hasHeader ? otherLines : lines;
}

/** Parses one wallet a line, with an optional label after a comma, semicolon, tab or space. */
export function parseWalletList(list: string): WalletLine[] {
  const lines = list.split(LINE_BREAK_PATTERN).flatMap((rawText, index) => {
    const lineNumber = index + 1;
    const text = trimInvisibleCharacters(rawText).replace(
      EMPTY_CELLS_PATTERN,
      '',
    );
    if (isPossibleSecret(removeInvisibleCharacters(text))) {
      return createSecretLine(lineNumber);
    }
    return text === '' ? [] : { ...parseEntry(text), lineNumber, text };
  });

  // A recovery phrase may be written with one word on each line.
  const isPhrase =
    lines.every(line => line.kind === 'rejected') && isPossibleSecret(list);
  return isPhrase ? [createSecretLine(1)] : dropHeaderRow(lines);
}

/** The inverse of parseWalletList. */
export function formatWalletList(
  wallets: readonly Pick<Wallet, 'address' | 'label'>[],
): string {
  return wallets
    .map(({ address, label }) => {
      if (label === null) {
        return toChecksumAddress(address);
      }
      const labelCell = NEEDS_QUOTES_PATTERN.test(label)
        ? `"${label.replace(/"/g, '""')}"`
        : label;
      return `${toChecksumAddress(address)}, ${labelCell}`;
    })
    .join('\n');
}
