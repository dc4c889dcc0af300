import { zodResolver } from '@hookform/resolvers/zod';
import {
  parseWalletList,
  WALLET_IMPORT_MESSAGES,
  walletLabelFieldSchema,
  type WalletImportResult,
  type WalletLine,
} from '@rangebell/core';
import { compact } from 'es-toolkit';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { z } from 'zod';
import { getErrorMessage } from '../../api/errors';
import { useDevice } from '../../device';
import { useImportWallets } from './useImportWallets';

const formSchema = z.object({
  walletList: z.string(),
  label: walletLabelFieldSchema,
});

function isSecretLine(line: WalletLine): boolean {
  return line.kind === 'rejected' && line.error === 'possible_secret';
}

function joinLines(lines: { text: string }[]): string {
  return compact(lines.map(line => line.text)).join('\n');
}

export function useAddWalletForm() {
  const { clipboard } = useDevice();
  const walletImport = useImportWallets();
  const [isSecretRemoved, setIsSecretRemoved] = useState(false);
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { walletList: '', label: '' },
  });

  function showError(message: string) {
    form.setError('walletList', { message });
  }

  function showResults(results: WalletImportResult[]) {
    const failures = results.filter(result => result.error !== null);
    if (results.length === 1 && failures[0]) {
      showError(WALLET_IMPORT_MESSAGES[failures[0].error]);
      return;
    }
    const correctableLines = failures.filter(
      ({ error }) => error !== 'duplicate',
    );
    form.reset({ walletList: joinLines(correctableLines), label: '' });
    Keyboard.dismiss();
  }

  function importLines(lines: WalletLine[]) {
    walletImport.mutate(lines, {
      onSuccess: showResults,
      onError: error => showError(getErrorMessage(error)),
    });
  }

  const submitForm = form.handleSubmit(({ walletList, label }) => {
    const lines = parseWalletList(walletList);
    const [firstLine] = lines;
    const hasSecret = lines.some(isSecretLine);
    walletImport.reset();
    setIsSecretRemoved(hasSecret);
    if (hasSecret) {
      form.setValue('walletList', joinLines(lines));
    }

    if (lines.length > 1) {
      importLines(lines);
    } else if (firstLine && firstLine.kind !== 'rejected') {
      importLines([{ ...firstLine, label: label ?? firstLine.label }]);
    } else {
      showError(WALLET_IMPORT_MESSAGES[firstLine?.error ?? 'invalid']);
    }
  });

  async function pasteClipboard() {
    const text = (await clipboard.getText()).trim();
    if (text !== '') {
      form.setValue('walletList', text, { shouldValidate: true });
    }
  }

  return {
    control: form.control,
    submitForm,
    pasteClipboard,
    isPending: walletImport.isPending,
    isSecretRemoved,
    results: walletImport.data ?? [],
    dismissResults: walletImport.reset,
  };
}
