import { getPairName, type PoolTokens } from '@rangebell/core';
import { xor } from 'es-toolkit';
import { usePreference } from '../../store/preferences';

/** The flip is remembered by pair name, so a pair reads the same on every network. */
export function usePriceFlip(pool: PoolTokens) {
  const [flippedPairs, setFlippedPairs] = usePreference('flippedPairs');
  const pairName = getPairName(pool);
  return {
    isFlipped: flippedPairs.includes(pairName),
    flipPrice: () => setFlippedPairs(xor(flippedPairs, [pairName])),
  };
}
