import {
  formatPoolPrice,
  formatPriceUnit,
  getTokenPair,
  type Pool,
} from '@rangebell/core';
import { usePriceFlip } from '../../hooks/positions/usePriceFlip';
import PriceChart from '../chart/PriceChart';
import PriceHeadline from '../chart/PriceHeadline';

type Props = { pool: Pool };

function getQuote(pool: Pool, isFlipped: boolean) {
  return {
    price: formatPoolPrice(pool, isFlipped),
    unit: formatPriceUnit(getTokenPair(pool, isFlipped)),
  };
}

export default function PoolPrice({ pool }: Props) {
  const { isFlipped, flipPrice } = usePriceFlip(pool);
  return (
    <>
      <PriceHeadline
        quote={getQuote(pool, isFlipped)}
        inverseQuote={getQuote(pool, !isFlipped)}
        onFlip={flipPrice}
      />
      <PriceChart
        pool={pool}
        poolId={pool.id}
        updatedAt={pool.updatedAt}
        isFlipped={isFlipped}
      />
    </>
  );
}
