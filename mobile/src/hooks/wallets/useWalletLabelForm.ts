import { zodResolver } from '@hookform/resolvers/zod';
import { walletLabelFieldSchema, type Wallet } from '@rangebell/core';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { getErrorMessage } from '../../api/errors';
import { updateWalletLabel } from '../../api/wallets';
import { useAccountMutation } from '../common/useAccountMutation';

const formSchema = z.object({ label: walletLabelFieldSchema });

export function useWalletLabelForm(wallet: Wallet, onSaved: () => void) {
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { label: wallet.label ?? '' },
  });
  const { mutate, isPending } = useAccountMutation({
    mutationFn: updateWalletLabel,
    onError: error =>
      form.setError('label', { message: getErrorMessage(error) }),
  });
  const submitForm = form.handleSubmit(({ label }) =>
    mutate({ address: wallet.address, label }, { onSuccess: onSaved }),
  );
  return {
    control: form.control,
    submitForm,
    isPending,
    isDirty: form.formState.isDirty,
  };
}
