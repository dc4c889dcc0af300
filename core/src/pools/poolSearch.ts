import { compact, range, uniq } from 'es-toolkit';
import { addressSchema, type PoolDescriptor } from '../documents';

const WORD_SEPARATOR_PATTERN = /[\s/,|-]+/;

/** The underlying asset within a symbol, so that "eth" finds WETH and "btc" finds cbBTC. */
const UNDERLYING_ASSET_PATTERN = /(eth|btc|usd|bnb|avax|pol|matic|sol).*/;

const MAX_WORDS_PER_SYMBOL = 2;
/** Keys grow with its square. Each has 13 index entries, and a document may have 40,000. */
const MAX_PREFIX_LENGTH = 8;
const MAX_SEARCH_WORDS = 2 * MAX_WORDS_PER_SYMBOL;
/** The length of a token address. A private key is longer. */
const MAX_SEARCH_WORD_LENGTH = 42;

/** No pool has a key that consists of a separator. */
const UNMATCHABLE_KEY = '/';

const MAX_LOGGED_WORDS = 2;
const MAX_LOGGED_WORD_LENGTH = 12;

/** Part of an address or key, an ENS name or an email address. */
const IDENTIFYING_WORD_PATTERN = /0x[0-9a-f]|[0-9a-f]{6}|@|\.[a-z]{2}/;

function splitIntoWords(text: string): string[] {
  return text.toLowerCase().split(WORD_SEPARATOR_PATTERN).filter(Boolean);
}

function joinIntoKey(words: string[]): string {
  return [...words].sort().join('/');
}

function getPrefix(text: string, length: number): string {
  return Array.from(text).slice(0, length).join('');
}

function getWordPrefixes(word: string): string[] {
  const underlyingAsset = UNDERLYING_ASSET_PATTERN.exec(word)?.[0];
  const prefixes = compact([word, underlyingAsset]).flatMap(text =>
    range(1, MAX_PREFIX_LENGTH + 1).map(length => getPrefix(text, length)),
  );
  return uniq(prefixes);
}

function toKeyWord(word: string): string {
  return addressSchema.safeParse(word).success
    ? word
    : getPrefix(word, MAX_PREFIX_LENGTH);
}

/**
 * Returns every search key that finds pool. A Firestore query allows one
 * array-contains filter, so each pair of prefixes is a key of its own.
 */
export function getPoolSearchKeys(pool: PoolDescriptor): string[] {
  const prefixesByWord = [pool.token0Symbol, pool.token1Symbol]
    .flatMap(symbol => splitIntoWords(symbol).slice(0, MAX_WORDS_PER_SYMBOL))
    .map(getWordPrefixes);
  const pairKeys = prefixesByWord.flatMap((prefixes, index) => {
    const laterPrefixes = prefixesByWord.slice(index + 1).flat();
    return prefixes.flatMap(first =>
      laterPrefixes.map(second => joinIntoKey([first, second])),
    );
  });
  return uniq([
    pool.token0Address,
    pool.token1Address,
    ...prefixesByWord.flat(),
    ...pairKeys,
  ]);
}

/**
 * Returns the key to look up for text, which is empty for blank text. What may
 * be a private key or seed phrase is replaced, so that it never leaves the phone.
 */
export function toPoolSearchKey(text: string): string {
  const words = splitIntoWords(text);
  const isSearchable =
    words.length <= MAX_SEARCH_WORDS &&
    words.every(word => word.length <= MAX_SEARCH_WORD_LENGTH);
  return isSearchable
    ? joinIntoKey(words.slice(-2).map(toKeyWord))
    : UNMATCHABLE_KEY;
}

/** Returns the normalized term, or null unless text looks like one or two token symbols. */
export function toLoggableSearchTerm(text: string): string | null {
  const words = splitIntoWords(text);
  const isLoggable =
    words.length > 0 &&
    words.length <= MAX_LOGGED_WORDS &&
    words.every(
      word =>
        word.length <= MAX_LOGGED_WORD_LENGTH &&
        !IDENTIFYING_WORD_PATTERN.test(word),
    );
  return isLoggable ? words.join(' ') : null;
}
