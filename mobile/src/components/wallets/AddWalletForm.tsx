import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { StyleSheet, View } from 'react-native';
import { useAddWalletForm } from '../../hooks/wallets/useAddWalletForm';
import { spacing } from '../../theme';
import Banner from '../common/Banner';
import Button from '../common/Button';
import FormField from '../common/FormField';
import TextButton from '../common/TextButton';
import IconNote from './IconNote';
import ImportResults from './ImportResults';

export default function AddWalletForm() {
  const {
    control,
    submitForm,
    pasteClipboard,
    isPending,
    isSecretRemoved,
    results,
    dismissResults,
  } = useAddWalletForm();

  return (
    <View style={styles.form}>
      <FormField
        control={control}
        name="walletList"
        label="Wallet address"
        placeholder="0x… or name.eth"
        accessibilityHint="Type one wallet, or paste a list with one on each line"
        monospace
        multiline
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        smartInsertDelete={false}
        submitBehavior="blurAndSubmit"
        onSubmitEditing={submitForm}
        trailing={<TextButton title="Paste" onPress={pasteClipboard} />}
      />
      {isSecretRemoved && (
        <Banner
          icon={ShieldAlert}
          message="That could be a private key or recovery phrase, so it was cleared. Nothing was saved or sent."
        />
      )}
      <View style={styles.row}>
        <View style={styles.labelField}>
          <FormField
            control={control}
            name="label"
            label="Label (optional)"
            onSubmitEditing={submitForm}
          />
        </View>
        <Button
          title="Add wallet"
          isLoading={isPending}
          onPress={submitForm}
          style={styles.button}
        />
      </View>
      <IconNote
        icon={ShieldCheck}
        message="Read-only. Rangebell never asks for keys or signatures."
      />
      {results.length > 1 && (
        <ImportResults results={results} onDismiss={dismissResults} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    marginBottom: spacing.xs,
  },
  labelField: { flex: 1 },
  button: { paddingHorizontal: spacing.lg },
});
