import { zodResolver } from '@hookform/resolvers/zod';
import {
  folderNameFieldSchema,
  folderSchema,
  getNextSortOrder,
  type FolderKind,
} from '@rangebell/core';
import { useRef } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import type { z } from 'zod';
import { getErrorMessage } from '../../api/errors';
import { createFolderId, saveFolder } from '../../api/folders';
import { getRuleOptions, type RuleOption } from '../../utils/ruleOptions';
import { useAccountMutation } from '../common/useAccountMutation';
import { useWallets } from '../wallets/useWallets';
import { useFolders } from './useFolders';

const formSchema = folderSchema
  .pick({ kind: true, ruleValue: true })
  .extend({ name: folderNameFieldSchema });
type FormValues = z.output<typeof formSchema>;

export function useNewFolderForm(onCreated: (folderId: string) => void) {
  const { data: folders = [] } = useFolders();
  const { data: wallets = [] } = useWallets();
  const form = useForm<FormValues>({
    resolver: zodResolver(formSchema),
    defaultValues: { name: '', kind: 'manual', ruleValue: null },
  });
  const [name, kind, ruleValue] = useWatch({
    control: form.control,
    name: ['name', 'kind', 'ruleValue'],
  });
  const ruleOptions = getRuleOptions(kind, wallets);
  const findOption = (value: string | null) =>
    ruleOptions.find(option => option.value === value);
  const hasTypedName = name !== '' && name !== findOption(ruleValue)?.label;

  // A write that timed out may still arrive, so a retry reuses its id.
  const folderIdRef = useRef<string | null>(null);
  const { mutate, isPending } = useAccountMutation({
    mutationFn: async (session, values: FormValues) => {
      folderIdRef.current ??= createFolderId(session);
      const id = folderIdRef.current;
      await saveFolder(session, {
        ...values,
        id,
        pinned: false,
        pinOrder: null,
        sortOrder: getNextSortOrder(folders),
      });
      return id;
    },
    onError: error =>
      form.setError('name', { message: getErrorMessage(error) }),
  });

  /** Also names the folder after the option, unless the user has typed a name. */
  function applyRuleOption(option: RuleOption | undefined) {
    if (!hasTypedName) {
      form.setValue('name', option?.label ?? '');
      form.clearErrors('name');
    }
    form.setValue('ruleValue', option?.value ?? null);
  }

  function selectKind(newKind: FolderKind) {
    form.setValue('kind', newKind);
    applyRuleOption(getRuleOptions(newKind, wallets)[0]);
  }

  function handleSuccess(folderId: string) {
    folderIdRef.current = null;
    form.reset();
    onCreated(folderId);
  }

  return {
    control: form.control,
    kind,
    ruleValue,
    ruleOptions,
    selectKind,
    selectRuleValue: (value: string | null) =>
      applyRuleOption(findOption(value)),
    submitForm: form.handleSubmit(values =>
      mutate(values, { onSuccess: handleSuccess }),
    ),
    isPending,
    hasTypedName,
  };
}
