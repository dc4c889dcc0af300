import { addressSchema } from '../documents';
import type { Address } from '../networks';
import { removeInvisibleCharacters } from './invisibleCharacters';
import { isPossibleSecret } from './isPossibleSecret';

type AddressInput =
  | { kind: 'address'; address: Address }
  | { kind: 'ens_name'; name: string }
  | { kind: 'possible_secret' }
  | { kind: 'invalid' };

/** Network prefixes (EIP-3770, CAIP-10) and payment requests (EIP-681). */
const PREFIXED_ADDRESS_PATTERN =
  /^(?:[\w-]+:)*(?:pay-)?(0x[0-9a-f]{40})(?:@\d+)?(?:\?\S*)?$/;
const URL_PATTERN = /^(?:https?:\/\/)?[\w-]+(?:\.[\w-]+)+\/\S*$/;
const EMBEDDED_ADDRESS_PATTERN = /0x[0-9a-f]{40}\b/g;
const ENS_NAME_PATTERN = /^(?=.{1,255}$)(?:[^\s./:@]+\.)+eth$/;

function findAddress(text: string): string | undefined {
  if (!URL_PATTERN.test(text)) {
    return PREFIXED_ADDRESS_PATTERN.exec(text)?.[1];
  }
  // A link with two addresses, such as a token and its holder, is ambiguous.
  const [address, ...otherAddresses] = new Set(
    text.match(EMBEDDED_ADDRESS_PATTERN),
  );
  return otherAddresses.length === 0 ? address : undefined;
}

/** Classifies one pasted wallet. The result never contains rejected text. */
export function parseAddressInput(input: string): AddressInput {
  const text = removeInvisibleCharacters(input).trim().toLowerCase();
  if (isPossibleSecret(text)) {
    return { kind: 'possible_secret' };
  }
  const address = addressSchema.safeParse(findAddress(text)).data;
  if (address) {
    return { kind: 'address', address };
  }
  return ENS_NAME_PATTERN.test(text)
    ? { kind: 'ens_name', name: text }
    : { kind: 'invalid' };
}
