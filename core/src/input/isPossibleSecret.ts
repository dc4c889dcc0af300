const PRIVATE_KEY_PATTERN = /[0-9a-f]{64}/i;

/** Twelve short words in any script, numbered or not: the shortest recovery phrase. */
const RECOVERY_PHRASE_PATTERN =
  /(?:[^\s\d,;.)]{1,12}[\s,;]+(?:\d{1,2}[\s.)]+)?){11}[^\s\d,;.)]/;

/** True for text that may be a private key or a recovery phrase. Never store, send or log it. */
export function isPossibleSecret(text: string): boolean {
  return PRIVATE_KEY_PATTERN.test(text) || RECOVERY_PHRASE_PATTERN.test(text);
}
