import { ALERT_EVENT_RETENTION_DAYS } from '@rangebell/core';
import Database from 'lucide-react-native/icons/database';
import Globe from 'lucide-react-native/icons/globe';
import Search from 'lucide-react-native/icons/search';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/common/AppText';
import Card from '../../components/common/Card';
import IconCircle from '../../components/common/IconCircle';
import ScreenFrame from '../../components/common/ScreenFrame';
import ScreenHeader from '../../components/common/ScreenHeader';
import ScreenScrollView from '../../components/common/ScreenScrollView';
import type { RootStackScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';

type Props = RootStackScreenProps<'Privacy'>;

const TOPICS = [
  {
    icon: ShieldCheck,
    title: 'Read-only and anonymous',
    text: 'Rangebell never asks for a seed phrase, key or signature. Your account has no name, email or phone number, and the app has no ads or analytics.',
  },
  {
    icon: Database,
    title: 'What we store',
    text: `Your wallet addresses and labels, their positions, your folders, alert settings and time zone, when the app was last used, and the tokens that deliver alerts and update widgets. Alert history is kept for ${ALERT_EVENT_RETENTION_DAYS} days.`,
  },
  {
    icon: Globe,
    title: 'Who else handles it',
    text: 'Google Firebase hosts it. Blockchain node providers see wallet addresses coming from our server, never from your phone. Apple delivers the text of each alert.',
  },
  {
    icon: Search,
    title: 'Searches',
    text: 'Discover searches are logged with no link to you. Anything that looks like an address or a key is not logged.',
  },
  {
    icon: Trash,
    title: 'Deleting your data',
    text: '“Delete my data” in Settings erases your account and its records from our server and this phone. Only its random ID remains, for about two days, so that nothing can restore it.',
  },
];

export default function PrivacyScreen({ navigation }: Props) {
  return (
    <ScreenFrame>
      <ScreenHeader title="Privacy" onBack={navigation.goBack} />
      <ScreenScrollView>
        {TOPICS.map(({ icon, title, text }) => (
          <Card key={title} style={styles.topic}>
            <IconCircle icon={icon} />
            <View style={styles.texts}>
              <AppText role="heading" weight="semibold">
                {title}
              </AppText>
              <AppText variant="tab" color="textSecondary">
                {text}
              </AppText>
            </View>
          </Card>
        ))}
      </ScreenScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  topic: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xs },
});
