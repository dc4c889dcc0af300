import { FOLDER_KINDS, formatCount, type Folder } from '@rangebell/core';
import { View } from 'react-native';
import { useFolderSummary } from '../../hooks/folders/useFolderSummary';
import { useNewFolderForm } from '../../hooks/folders/useNewFolderForm';
import AppText from '../common/AppText';
import Button from '../common/Button';
import ChipGroup from '../common/ChipGroup';
import FormField from '../common/FormField';
import Sheet from '../common/Sheet';
import { FOLDER_KIND_DETAILS } from './folderKinds';

type Props = { onClose: () => void };

const KIND_OPTIONS = FOLDER_KINDS.map(value => ({
  value,
  label: FOLDER_KIND_DETAILS[value].label,
}));

function describeRule(
  { kind, ruleValue }: Pick<Folder, 'kind' | 'ruleValue'>,
  matchCount: number,
): string {
  if (kind === 'manual') {
    return 'You choose its positions and their order.';
  }
  if (ruleValue === null) {
    return 'Add a wallet first.';
  }
  return `Fills itself. ${formatCount(matchCount, 'position')} ${matchCount === 1 ? 'matches' : 'match'} now.`;
}

export default function NewFolderSheet({ onClose }: Props) {
  const form = useNewFolderForm(onClose);
  const { kind, ruleValue } = form;
  const { positionCount } = useFolderSummary({ id: '', kind, ruleValue });

  return (
    <Sheet
      title="New folder"
      hasUnsavedChanges={form.hasTypedName}
      onClose={onClose}
    >
      <FormField control={form.control} name="name" label="Folder name" />
      <View>
        <ChipGroup
          label="Kind of folder"
          options={KIND_OPTIONS}
          value={kind}
          onChange={form.selectKind}
        />
        {form.ruleOptions.length > 0 && (
          <ChipGroup
            key={kind}
            label={FOLDER_KIND_DETAILS[kind].label}
            options={form.ruleOptions}
            value={ruleValue}
            onChange={form.selectRuleValue}
          />
        )}
      </View>
      <AppText variant="caption" color="textSecondary">
        {describeRule(form, positionCount)}
      </AppText>
      <Button
        title="Create folder"
        isLoading={form.isPending}
        disabled={kind !== 'manual' && ruleValue === null}
        onPress={form.submitForm}
      />
    </Sheet>
  );
}
