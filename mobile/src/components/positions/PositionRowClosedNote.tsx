import {
  formatTokenAmount,
  getRangeView,
  getTokenBalances,
  type Position,
} from '@rangebell/core';
import { useAmountMask } from '../../hooks/common/useAmountMask';
import AppText from '../common/AppText';

type Props = { position: Position };

/** What a closed position still holds, or else the range that it had. */
export default function PositionRowClosedNote({ position }: Props) {
  const maskAmount = useAmountMask();

  if (position.archived) {
    const { isFullRange, min, max, unit } = getRangeView(position);
    return (
      <AppText variant="micro" color="textSecondary">
        #{position.positionKey} ·{' '}
        {isFullRange ? 'Full range' : `${min} to ${max} ${unit}`}
      </AppText>
    );
  }

  const claims = [
    ...getTokenBalances(position).map(({ token, uncollected }) => ({
      symbol: token.symbol,
      amount: uncollected,
    })),
    ...(position.reward ? [position.reward] : []),
  ]
    .filter(({ amount }) => amount !== '0')
    .map(({ symbol, amount }) =>
      amount === null
        ? symbol
        : `${maskAmount(formatTokenAmount(amount))} ${symbol}`,
    );
  return (
    <AppText variant="caption" color="accent">
      {claims.join(' and ')} {claims.length > 1 ? 'are' : 'is'} waiting to be
      collected
    </AppText>
  );
}
