import {
  DEX_NAMES,
  formatDuration,
  formatTime,
  hasStaleFigures,
  NETWORKS,
  type Position,
} from '@rangebell/core';
import { compact } from 'es-toolkit';
import Wallet from 'lucide-react-native/icons/wallet';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import AppText from '../common/AppText';
import Icon from '../common/Icon';

type Props = { position: Position; walletName?: string; now: number };

export default function PositionRowDetails({
  position,
  walletName,
  now,
}: Props) {
  const isStale = hasStaleFigures(position, now);
  const updateTime = !isStale && formatTime(position.updatedAt, now);
  const details = compact([
    DEX_NAMES[position.dex],
    NETWORKS[position.network].name,
    position.staked && 'Staked',
    !position.alertEnabled && position.status !== 'closed' && 'Muted',
    walletName === undefined && updateTime,
  ]);

  return (
    <View style={styles.details}>
      <AppText variant="micro" color="textSecondary" style={styles.text}>
        {details.join(' · ')}
      </AppText>
      {walletName !== undefined && (
        <View style={styles.wallet}>
          <Icon icon={Wallet} size="xs" />
          <AppText
            variant="micro"
            color="textSecondary"
            numberOfLines={1}
            style={styles.text}
          >
            {walletName}
          </AppText>
          {updateTime && (
            <AppText variant="micro" color="textSecondary" style={styles.time}>
              · {updateTime}
            </AppText>
          )}
        </View>
      )}
      {isStale && (
        <AppText variant="micro" color="caution">
          Updated {formatDuration(now - position.updatedAt)} ago
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    rowGap: spacing.xxs,
  },
  wallet: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
  },
  text: { flexShrink: 1 },
  time: { flexShrink: 0 },
});
