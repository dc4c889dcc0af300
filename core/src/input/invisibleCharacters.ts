/** Zero-width characters, direction marks and the byte order mark. */
const INVISIBLE_PATTERN = /\p{Cf}/gu;
const PADDING_PATTERN = /^[\s\p{Cf}]+|[\s\p{Cf}]+$/gu;

export function removeInvisibleCharacters(text: string): string {
  return text.replace(INVISIBLE_PATTERN, '');
}

/** Keeps invisible characters inside the text, where emoji and some scripts need them. */
export function trimInvisibleCharacters(text: string): string {
  return text.replace(PADDING_PATTERN, '');
}
