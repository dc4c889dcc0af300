import {
  formatCount,
  formatInteger,
  formatUsdCompact,
  type Folder,
} from '@rangebell/core';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pin from 'lucide-react-native/icons/pin';
import { StyleSheet, View } from 'react-native';
import { useAmountMask } from '../../hooks/common/useAmountMask';
import { useFolderSummary } from '../../hooks/folders/useFolderSummary';
import { MAX_COMPACT_FONT_SCALE, spacing } from '../../theme';
import AppText from '../common/AppText';
import Badge from '../common/Badge';
import IconButton from '../common/IconButton';
import IconCircle from '../common/IconCircle';
import Touchable from '../common/Touchable';
import { FOLDER_KIND_DETAILS } from './folderKinds';

type Props = {
  folder: Folder;
  onPress: () => void;
  onTogglePin: () => void;
  onEdit: () => void;
};

export default function FolderRow({
  folder,
  onPress,
  onTogglePin,
  onEdit,
}: Props) {
  const maskAmount = useAmountMask();
  const { positionCount, openCount, outOfRangeCount, valueUsd } =
    useFolderSummary(folder);
  const { description, icon } = FOLDER_KIND_DETAILS[folder.kind];

  return (
    <View testID="folder-row" style={styles.row}>
      <Touchable onPress={onPress} style={styles.summary}>
        <IconCircle icon={icon} />
        <View style={styles.identity}>
          <AppText weight="semibold" numberOfLines={2}>
            {folder.name}
          </AppText>
          <AppText variant="micro" color="textSecondary">
            {description} · {formatCount(positionCount, 'position')}
          </AppText>
        </View>
        <View style={styles.figures}>
          {openCount > 0 && (
            <AppText
              variant="caption"
              weight="medium"
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              {maskAmount(formatUsdCompact(valueUsd))}
            </AppText>
          )}
          {outOfRangeCount > 0 && (
            <Badge
              label={`${formatInteger(outOfRangeCount)} out`}
              tone="danger"
            />
          )}
        </View>
      </Touchable>
      <IconButton
        icon={Pin}
        label={`${folder.pinned ? 'Unpin' : 'Pin'} ${folder.name}`}
        variant="plain"
        color={folder.pinned ? 'accent' : 'textSecondary'}
        onPress={onTogglePin}
      />
      <IconButton
        icon={Ellipsis}
        label={`Edit ${folder.name}`}
        variant="plain"
        color="textSecondary"
        onPress={onEdit}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.md,
  },
  identity: {
    flex: 1,
    gap: spacing.xxs,
    paddingLeft: spacing.sm,
    paddingRight: spacing.xs,
  },
  figures: { alignItems: 'flex-end', gap: spacing.xxs },
});
