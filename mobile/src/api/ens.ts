import type { Address } from '@rangebell/core';
import { chunk, uniq } from 'es-toolkit';
import { callFunction } from './callFunction';
import type { Session } from './firebase';

const MAX_NAMES_PER_CALL = 50;

export async function resolveEnsNames(
  session: Session,
  allNames: string[],
): Promise<Map<string, Address | null>> {
  const addressesByName = new Map<string, Address | null>();
  for (const names of chunk(uniq(allNames), MAX_NAMES_PER_CALL)) {
    const { addresses } = await callFunction(session, 'resolveEnsNames', {
      names,
    });
    names.forEach((name, index) =>
      addressesByName.set(name, addresses[index] ?? null),
    );
  }
  return addressesByName;
}
