import { isHiddenPosition, type Position } from '@rangebell/core';
import { StyleSheet } from 'react-native';
import { usePushPermission } from '../../hooks/account/usePushPermission';
import { useUser } from '../../hooks/account/useUser';
import { useUpdatePositionAlert } from '../../hooks/positions/useUpdatePositionAlert';
import { spacing } from '../../theme';
import MutationErrorBanner from '../common/MutationErrorBanner';
import SwitchRow from '../common/SwitchRow';

type Props = { position: Position };

/** Why the position would not alert even with its switch on. */
function useSuppressionReason(position: Position): string | undefined {
  const { data: user } = useUser();
  const { permission } = usePushPermission();
  if (isHiddenPosition(position)) {
    return 'Hidden positions never alert';
  }
  if (position.status === 'closed') {
    return 'No alerts while it is closed';
  }
  if (user?.alertsEnabled === false) {
    return 'All alerts are off in Settings';
  }
  return permission === 'denied'
    ? 'Notifications are off in system settings'
    : undefined;
}

export default function AlertSwitchRow({ position }: Props) {
  const update = useUpdatePositionAlert();
  const suppressionReason = useSuppressionReason(position);
  return (
    <>
      <SwitchRow
        title="Range alerts"
        subtitle={suppressionReason}
        value={position.alertEnabled}
        onValueChange={alertEnabled =>
          update.mutateAsync({ id: position.id, alertEnabled })
        }
      />
      <MutationErrorBanner mutation={update} style={styles.error} />
    </>
  );
}

const styles = StyleSheet.create({ error: { marginBottom: spacing.md } });
