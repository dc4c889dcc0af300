import {
  findListedToken,
  NETWORKS,
  type NetworkId,
  type Token,
} from '../networks';

/** Uppercase Cyrillic and Greek letters, digits and signs that pass for each Latin letter. */
const HOMOGLYPHS_BY_LETTER = {
  A: '\u0410\u0391',
  B: '\u0412\u0392',
  C: '\u0421\u03f9',
  D: '\u0500',
  E: '\u0415\u0395',
  H: '\u041d\u0397',
  I: '\u0406\u03991L',
  K: '\u041a\u039a',
  M: '\u041c\u039c',
  N: '\u039d',
  O: '\u041e\u039f0',
  P: '\u0420\u03a1',
  S: '\u04055',
  T: '\u0422\u03a4\u20ae',
  U: '\u054d',
  W: '\u051c',
  X: '\u0425\u03a7',
  Y: '\u0423\u03a5',
};

const letterByHomoglyph = new Map(
  Object.entries(HOMOGLYPHS_BY_LETTER).flatMap(([letter, homoglyphs]) =>
    Array.from(homoglyphs, homoglyph => [homoglyph, letter] as const),
  ),
);

/** Symbols that look alike have the same skeleton. */
function getSkeleton(symbol: string): string {
  return Array.from(
    symbol.normalize('NFKD').toUpperCase(),
    character => letterByHomoglyph.get(character) ?? character,
  )
    .join('')
    .replace(/[^\p{L}\d]/gu, '');
}

const listedSkeletons = new Set(
  Object.values(NETWORKS)
    .flatMap(({ nativeSymbol, tokens }) => [
      nativeSymbol,
      ...tokens.map(token => token.symbol),
    ])
    .map(getSkeleton),
);

/** True for an unlisted token whose symbol looks like that of a token listed on any network. */
export function isUnverifiedToken(
  network: NetworkId,
  token: Pick<Token, 'address' | 'symbol'>,
): boolean {
  return (
    !findListedToken(network, token.address) &&
    listedSkeletons.has(getSkeleton(token.symbol))
  );
}
