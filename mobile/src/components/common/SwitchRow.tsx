import { useState } from 'react';
import { StyleSheet, Switch } from 'react-native';
import { colors } from '../../theme';
import ListRow from './ListRow';

type Props = {
  title: string;
  subtitle?: string;
  value: boolean;
  /** The switch shows the requested value until a returned promise settles. The caller reports errors. */
  onValueChange: (value: boolean) => void | Promise<void>;
};

export default function SwitchRow({
  title,
  subtitle,
  value,
  onValueChange,
}: Props) {
  // The native switch snaps back unless its value changes in the same render as the tap.
  const [pendingValue, setPendingValue] = useState<boolean | null>(null);

  async function handleValueChange(newValue: boolean) {
    setPendingValue(newValue);
    await Promise.allSettled([onValueChange(newValue)]);
    setPendingValue(null);
  }

  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      trailing={
        <Switch
          accessibilityLabel={title}
          value={pendingValue ?? value}
          onValueChange={handleValueChange}
          trackColor={{ false: colors.border, true: colors.accent }}
          thumbColor={colors.switchThumb}
          ios_backgroundColor={colors.border}
          style={styles.control}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ control: { alignSelf: 'center' } });
