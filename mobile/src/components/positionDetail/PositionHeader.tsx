import {
  DEX_NAMES,
  formatFeeTier,
  getPairName,
  NETWORKS,
  type Position,
} from '@rangebell/core';
import { compact } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import ScreenHeader from '../common/ScreenHeader';
import StatusBadge from '../positions/StatusBadge';

type Props = { position: Position; onBack: () => void };

export default function PositionHeader({ position, onBack }: Props) {
  const details = compact([
    DEX_NAMES[position.dex],
    NETWORKS[position.network].name,
    formatFeeTier(position),
    `#${position.positionKey}`,
    position.staked && 'Staked',
  ]);
  return (
    <ScreenHeader
      title={getPairName(position)}
      subtitle={details.join(' · ')}
      onBack={onBack}
    >
      <View style={styles.badge}>
        <StatusBadge status={position.status} />
      </View>
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({ badge: { marginRight: spacing.xs } });
