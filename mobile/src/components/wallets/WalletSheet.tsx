import { getWalletName, toChecksumAddress, type Wallet } from '@rangebell/core';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import { StyleSheet, View } from 'react-native';
import { useCopyText } from '../../hooks/common/useCopyText';
import { useWalletLabelForm } from '../../hooks/wallets/useWalletLabelForm';
import { spacing } from '../../theme';
import AppText from '../common/AppText';
import Button from '../common/Button';
import FormField from '../common/FormField';
import IconButton from '../common/IconButton';
import Sheet from '../common/Sheet';

type Props = { wallet: Wallet; onDelete: () => void; onClose: () => void };

export default function WalletSheet({ wallet, onDelete, onClose }: Props) {
  const { control, submitForm, isPending, isDirty } = useWalletLabelForm(
    wallet,
    onClose,
  );
  const { copyText, isCopied } = useCopyText();
  const address = toChecksumAddress(wallet.address);

  function handleDelete() {
    onClose();
    onDelete();
  }

  return (
    <Sheet
      title={getWalletName(wallet)}
      hasUnsavedChanges={isDirty}
      onClose={onClose}
    >
      <View style={styles.addressRow}>
        <View style={styles.address}>
          <AppText variant="micro" color="textSecondary" monospace selectable>
            {address}
          </AppText>
        </View>
        <IconButton
          icon={isCopied ? Check : Copy}
          color={isCopied ? 'success' : 'textPrimary'}
          label="Copy address"
          onPress={() => copyText(address)}
        />
      </View>
      <FormField
        control={control}
        name="label"
        label="Label"
        onSubmitEditing={submitForm}
      />
      <Button title="Save label" isLoading={isPending} onPress={submitForm} />
      <Button title="Delete wallet" variant="danger" onPress={handleDelete} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  addressRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  address: { flex: 1 },
});
