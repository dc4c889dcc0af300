import { range } from 'es-toolkit';
import type {
  DocumentSnapshot,
  Firestore,
  Transaction,
} from 'firebase-admin/firestore';
import { z } from 'zod';
import { getUserRef } from './users';
import type { WalletKey } from './wallets';

/** Leaves room for the other fields under Firestore's 1 MiB document limit. */
const PAGE_SIZE_BYTES = 1_000_000;

/** A watch record holds page 0 itself, so that a typical wallet costs one read. */
type PageHeader = { firstPage: Buffer; pageCount: number };

type PagedRecord = WalletKey & { pageCount: number };

const pageCountSchema = z.int().positive().catch(1);

/** Does not throw, so that a malformed record can be replaced or deleted. */
export function getPageCount(record: DocumentSnapshot): number {
  return pageCountSchema.parse(record.get('pageCount'));
}

/** `users/{userId}/watchPages/{address}-{index}`. Server only. */
function getPageRef(db: Firestore, key: WalletKey, index: number) {
  return getUserRef(db, key.userId)
    .collection('watchPages')
    .doc(`${key.address}-${index}`);
}

export async function readExtraPages(
  db: Firestore,
  transaction: Transaction,
  stored: PagedRecord,
): Promise<Buffer[]> {
  const pages = await Promise.all(
    range(1, stored.pageCount).map(index =>
      transaction.get(getPageRef(db, stored, index)),
    ),
  );
  return pages.map(page => page.get('bytes'));
}

export function deletePages(
  db: Firestore,
  transaction: Transaction,
  stored: PagedRecord,
  startIndex = 1,
): void {
  for (const index of range(startIndex, stored.pageCount)) {
    transaction.delete(getPageRef(db, stored, index));
  }
}

export function replacePages(
  db: Firestore,
  transaction: Transaction,
  stored: PagedRecord,
  bytes: Buffer,
): PageHeader {
  const pageCount = Math.ceil(bytes.length / PAGE_SIZE_BYTES);
  const getPage = (index: number) =>
    bytes.subarray(index * PAGE_SIZE_BYTES, (index + 1) * PAGE_SIZE_BYTES);
  for (const index of range(1, pageCount)) {
    transaction.set(getPageRef(db, stored, index), { bytes: getPage(index) });
  }
  deletePages(db, transaction, stored, pageCount);
  return { firstPage: getPage(0), pageCount };
}
