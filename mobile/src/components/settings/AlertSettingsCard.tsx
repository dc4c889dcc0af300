import type { User } from '@rangebell/core';
import { useNavigation } from '@react-navigation/native';
import { useUpdateUser } from '../../hooks/account/useUpdateUser';
import { useTestAlert } from '../../hooks/settings/useTestAlert';
import ListCard from '../common/ListCard';
import ListRow from '../common/ListRow';
import MutationErrorBanner from '../common/MutationErrorBanner';
import SwitchRow from '../common/SwitchRow';
import ActionRow from './ActionRow';
import NearEdgeRow from './NearEdgeRow';
import QuietHoursRow from './QuietHoursRow';

type Props = { user: User };

export default function AlertSettingsCard({ user }: Props) {
  const navigation = useNavigation();
  const update = useUpdateUser();
  const testAlert = useTestAlert();

  return (
    <>
      <ListCard>
        <SwitchRow
          title="Range alerts"
          value={user.alertsEnabled}
          onValueChange={alertsEnabled => update.mutateAsync({ alertsEnabled })}
        />
        <NearEdgeRow
          percent={user.nearEdgePercent}
          onChange={nearEdgePercent => update.mutate({ nearEdgePercent })}
        />
        <QuietHoursRow user={user} />
        <ListRow
          title="Alert history"
          onPress={() => navigation.navigate('AlertHistory')}
        />
        <ActionRow
          title="Send a test alert"
          value={testAlert.isSuccess ? 'Sent' : undefined}
          isPending={testAlert.isPending}
          onPress={testAlert.mutate}
        />
      </ListCard>
      <MutationErrorBanner mutation={update} />
      <MutationErrorBanner mutation={testAlert} />
    </>
  );
}
