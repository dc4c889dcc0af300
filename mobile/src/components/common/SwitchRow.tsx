import { StyleSheet, Switch } from 'react-native';
import { colors } from '../../theme';
import ListRow from './ListRow';

type Props = {
  title: string;
  subtitle?: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
  disabled?: boolean;
};

export default function SwitchRow({ title, subtitle, ...switchProps }: Props) {
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      trailing={
        <Switch
          aria-label={title}
          trackColor={{ false: colors.border, true: colors.accent }}
          thumbColor={colors.switchThumb}
          ios_backgroundColor={colors.border}
          style={styles.control}
          {...switchProps}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ control: { alignSelf: 'center' } });
