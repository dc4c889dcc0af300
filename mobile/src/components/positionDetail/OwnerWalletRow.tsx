import {
  shortenAddress,
  toChecksumAddress,
  type Address,
} from '@rangebell/core';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import { StyleSheet } from 'react-native';
import { useCopyText } from '../../hooks/common/useCopyText';
import { useWallets } from '../../hooks/wallets/useWallets';
import { sizes, spacing } from '../../theme';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import ListRow from '../common/ListRow';
import Touchable from '../common/Touchable';

type Props = { address: Address };

export default function OwnerWalletRow({ address }: Props) {
  const { data: wallets } = useWallets();
  const { copyText, isCopied } = useCopyText();
  const label = wallets?.find(wallet => wallet.id === address)?.label ?? '';
  const shortAddress = shortenAddress(address);

  return (
    <ListRow
      title="Wallet"
      trailing={
        <Touchable
          aria-label={`Copy address of ${label} ${shortAddress}`}
          onPress={() => copyText(toChecksumAddress(address))}
          style={styles.button}
        >
          <AppText color="textSecondary" numberOfLines={1} style={styles.label}>
            {label}
          </AppText>
          <AppText
            variant="caption"
            color="textSecondary"
            monospace
            style={styles.address}
          >
            {shortAddress}
          </AppText>
          <Icon
            icon={isCopied ? Check : Copy}
            color={isCopied ? 'success' : 'textSecondary'}
            size="sm"
          />
        </Touchable>
      }
    />
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    maxWidth: '72%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  label: { flexShrink: 1 },
  address: { flexShrink: 0 },
});
