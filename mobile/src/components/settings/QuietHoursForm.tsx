import type { User } from '@rangebell/core';
import { useDevice } from '../../device';
import { useQuietHours } from '../../hooks/settings/useQuietHours';
import AppText from '../common/AppText';
import ErrorText from '../common/ErrorText';
import ListCard from '../common/ListCard';
import ListRow from '../common/ListRow';
import MutationErrorBanner from '../common/MutationErrorBanner';
import SwitchRow from '../common/SwitchRow';

type Props = { user: User };

export default function QuietHoursForm({ user }: Props) {
  const { TimePicker } = useDevice();
  const {
    hours,
    setEnabled,
    openPicker,
    pickerProps,
    validationError,
    update,
  } = useQuietHours(user);

  return (
    <>
      <AppText variant="tab" color="textSecondary">
        Alerts wait until quiet hours end, then arrive if they are still true.
        Times follow your phone's time zone.
      </AppText>
      <ListCard>
        <SwitchRow
          title="Use quiet hours"
          value={hours !== null}
          onValueChange={setEnabled}
        />
        {hours && (
          <ListRow
            title="From"
            value={hours.quietStart}
            onPress={() => openPicker('quietStart')}
          />
        )}
        {hours && (
          <ListRow
            title="Until"
            value={hours.quietEnd}
            onPress={() => openPicker('quietEnd')}
          />
        )}
      </ListCard>
      <ErrorText message={validationError} />
      <MutationErrorBanner mutation={update} />
      <TimePicker {...pickerProps} />
    </>
  );
}
