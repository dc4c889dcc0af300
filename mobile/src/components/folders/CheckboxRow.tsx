import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';

type Props = { isChecked: boolean; onPress: () => void; children: ReactNode };

export default function CheckboxRow({ isChecked, onPress, children }: Props) {
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      onPress={onPress}
      style={styles.row}
    >
      <Icon
        icon={isChecked ? CircleCheck : Circle}
        color={isChecked ? 'accent' : 'textTertiary'}
        size="xl"
      />
      <View style={styles.content}>{children}</View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  content: { flex: 1 },
});
