const MAX_SYMBOL_LENGTH = 20;

/** Control, direction, zero-width, private-use and unassigned characters, combining marks, and blank fillers. */
const INVISIBLE_PATTERN = /[\p{C}\p{M}\u115f\u1160\u2800\u3164\uffa0\ufffd]/gu;

/** A scheme, "www.", or a label with a suffix of two or more letters, so that USDC.e and BTC.b do not match. */
const WEB_ADDRESS_PATTERN =
  /:\/\/|www\.|[\p{L}\d]([.\u3002]|[ [(]\.[ \])])\p{L}{2}/iu;

export function isWebAddressSymbol(symbol: string): boolean {
  return WEB_ADDRESS_PATTERN.test(symbol.normalize('NFKC'));
}

/** Keeps a web address visible, so that isWebAddressSymbol gives the same answer after truncation. */
function truncateSymbol(symbol: string): string {
  const characters = Array.from(symbol);
  if (characters.length <= MAX_SYMBOL_LENGTH) {
    return symbol;
  }
  const excerpts = characters.map((_, index) =>
    characters.slice(index, index + MAX_SYMBOL_LENGTH - 1).join(''),
  );
  return `${excerpts.find(isWebAddressSymbol) ?? excerpts[0]}…`;
}

/** Makes an untrusted symbol safe to display. Returns an empty string when nothing visible remains. */
export function sanitizeSymbol(rawSymbol: string): string {
  return truncateSymbol(
    rawSymbol
      .normalize('NFC')
      .replace(INVISIBLE_PATTERN, '')
      .replace(/\s+/g, ' ')
      .trim(),
  );
}
