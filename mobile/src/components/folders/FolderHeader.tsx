import {
  formatCount,
  formatInteger,
  formatUsdRounded,
  type Folder,
} from '@rangebell/core';
import { compact } from 'es-toolkit';
import Plus from 'lucide-react-native/icons/plus';
import { useAmountMask } from '../../hooks/common/useAmountMask';
import { useFolderSummary } from '../../hooks/folders/useFolderSummary';
import IconButton from '../common/IconButton';
import ScreenHeader from '../common/ScreenHeader';
import { FOLDER_KIND_DETAILS } from './folderKinds';

type Props = { folder: Folder; onBack: () => void; onAddPositions: () => void };

export default function FolderHeader({
  folder,
  onBack,
  onAddPositions,
}: Props) {
  const maskAmount = useAmountMask();
  const { positionCount, openCount, unpricedCount, valueUsd } =
    useFolderSummary(folder);
  const details = compact([
    FOLDER_KIND_DETAILS[folder.kind].description,
    formatCount(positionCount, 'position'),
    openCount > 0 && maskAmount(formatUsdRounded(valueUsd)),
    unpricedCount > 0 && `${formatInteger(unpricedCount)} unpriced`,
  ]);

  return (
    <ScreenHeader
      title={folder.name}
      subtitle={details.join(' · ')}
      onBack={onBack}
    >
      {folder.kind === 'manual' && (
        <IconButton
          icon={Plus}
          label="Add positions"
          onPress={onAddPositions}
        />
      )}
    </ScreenHeader>
  );
}
