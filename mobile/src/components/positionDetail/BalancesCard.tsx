import {
  formatTokenAmount,
  formatUsd,
  getTokenBalances,
  type Position,
} from '@rangebell/core';
import { StyleSheet } from 'react-native';
import { useAmountMask } from '../../hooks/common/useAmountMask';
import { spacing } from '../../theme';
import Card from '../common/Card';
import BalanceRow from './BalanceRow';
import PerformanceTiles from './PerformanceTiles';

type Props = { position: Position };

export default function BalancesCard({ position }: Props) {
  const maskAmount = useAmountMask();
  const { reward } = position;
  return (
    <Card style={styles.card}>
      {/* What a closed position can collect includes its withdrawn principal. */}
      <BalanceRow
        kind="heading"
        amount="Amount"
        uncollected={
          position.status === 'closed' ? 'To collect' : 'Uncollected fees'
        }
      />
      {getTokenBalances(position).map(({ token, amount, uncollected }) => (
        <BalanceRow
          key={token.address}
          label={token.symbol}
          amount={maskAmount(formatTokenAmount(amount))}
          uncollected={maskAmount(formatTokenAmount(uncollected))}
        />
      ))}
      <BalanceRow
        kind="total"
        label="Value"
        amount={maskAmount(formatUsd(position.valueUsd))}
        uncollected={maskAmount(formatUsd(position.feesUsd))}
      />
      {reward && (
        <BalanceRow
          kind="total"
          label="Rewards"
          amount={`${maskAmount(formatTokenAmount(reward.amount))} ${reward.symbol}`}
          uncollected={maskAmount(formatUsd(reward.valueUsd))}
        />
      )}
      <PerformanceTiles position={position} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.xs } });
