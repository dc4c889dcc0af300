import { formatInteger } from '@rangebell/core';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme';
import AppText from '../common/AppText';
import Divider from '../common/Divider';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';

type Props = {
  title: string;
  count: number;
  /** Shown while the group is expanded. */
  note?: string;
  isExpanded: boolean;
  onToggle: () => void;
};

export default function GroupHeader({
  title,
  count,
  note,
  isExpanded,
  onToggle,
}: Props) {
  return (
    <View>
      <Touchable
        aria-expanded={isExpanded}
        onPress={onToggle}
        style={styles.button}
      >
        <AppText weight="semibold">{title}</AppText>
        <AppText color="textSecondary" style={styles.count}>
          {formatInteger(count)}
        </AppText>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} />
      </Touchable>
      {isExpanded && note !== undefined && (
        <AppText variant="caption" color="textSecondary" style={styles.note}>
          {note}
        </AppText>
      )}
      <Divider />
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  count: { flex: 1 },
  note: { marginBottom: spacing.md },
});
