import { StyleSheet } from 'react-native';
import { version } from '../../../package.json';
import AppText from '../../components/common/AppText';
import ConnectionBanner from '../../components/common/ConnectionBanner';
import ListCard from '../../components/common/ListCard';
import QueryFallback from '../../components/common/QueryFallback';
import ScreenFrame from '../../components/common/ScreenFrame';
import ScreenHeader from '../../components/common/ScreenHeader';
import ScreenScrollView from '../../components/common/ScreenScrollView';
import SectionHeader from '../../components/common/SectionHeader';
import AlertSettingsCard from '../../components/settings/AlertSettingsCard';
import DataSettingsCard from '../../components/settings/DataSettingsCard';
import PermissionBanner from '../../components/settings/PermissionBanner';
import WidgetFolderRow from '../../components/widget/WidgetFolderRow';
import { useUser } from '../../hooks/account/useUser';
import { spacing } from '../../theme';

export default function SettingsScreen() {
  const userQuery = useUser();

  return (
    <ScreenFrame>
      <ScreenHeader title="Settings" />
      <ScreenScrollView>
        <ConnectionBanner updatedAt={userQuery.dataUpdatedAt} />
        <PermissionBanner />

        <SectionHeader title="Alerts" />
        {userQuery.data ? (
          <AlertSettingsCard user={userQuery.data} />
        ) : (
          <QueryFallback query={userQuery} subject="alert settings" />
        )}

        <SectionHeader title="Widget" />
        <ListCard>
          <WidgetFolderRow />
        </ListCard>

        <SectionHeader title="Your data" />
        <DataSettingsCard />

        <AppText
          variant="caption"
          color="textTertiary"
          align="center"
          style={styles.version}
        >
          Rangebell {version}
        </AppText>
      </ScreenScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ version: { marginTop: spacing.sm } });
