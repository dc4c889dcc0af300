import type { User } from '@rangebell/core';
import { useState } from 'react';
import { getQuietHours } from '../../hooks/settings/useQuietHours';
import ListRow from '../common/ListRow';
import Sheet from '../common/Sheet';
import QuietHoursForm from './QuietHoursForm';

type Props = { user: User };

export default function QuietHoursRow({ user }: Props) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hours = getQuietHours(user);

  return (
    <>
      <ListRow
        title="Quiet hours"
        value={hours ? `${hours.quietStart} to ${hours.quietEnd}` : 'Off'}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title="Quiet hours" onClose={() => setIsSheetOpen(false)}>
          <QuietHoursForm user={user} />
        </Sheet>
      )}
    </>
  );
}
