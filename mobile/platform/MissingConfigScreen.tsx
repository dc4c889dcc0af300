import Wrench from 'lucide-react-native/icons/wrench';
import { StyleSheet, View } from 'react-native';
import EmptyState from '../src/components/common/EmptyState';
import { colors } from '../src/theme';

type Props = { missingKeys: string[] };

export default function MissingConfigScreen({ missingKeys }: Props) {
  return (
    <View style={styles.screen}>
      <EmptyState
        icon={Wrench}
        title="Firebase is not configured"
        message={`Set ${missingKeys.join(', ')} in mobile/firebase.config.json and build again.`}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'center', backgroundColor: colors.screen },
});
