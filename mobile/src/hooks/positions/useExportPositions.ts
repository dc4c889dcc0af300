import { buildPositionsCsv, sortPositions } from '@rangebell/core';
import { useMutation } from '@tanstack/react-query';
import dayjs from 'dayjs';
import { assertOnline, UserFacingError } from '../../api/errors';
import { fetchPositions } from '../../api/positions';
import { useDevice } from '../../device';
import { useAccount } from '../../store/useAccount';
import { useWallets } from '../wallets/useWallets';

/** Shares every position, closed ones included, as CSV. It has no timeout, because the share sheet waits for the user. */
export function useExportPositions() {
  const { getSession } = useAccount();
  const { shareTextFile } = useDevice();
  const { data: wallets = [] } = useWallets();

  return useMutation({
    networkMode: 'always',
    async mutationFn() {
      assertOnline();
      const positions = await fetchPositions(await getSession());
      if (positions.length === 0) {
        throw new UserFacingError('There are no positions to export yet.');
      }
      await shareTextFile({
        fileName: `rangebell-positions-${dayjs().format('YYYY-MM-DD')}.csv`,
        content: buildPositionsCsv(
          sortPositions(positions, 'urgency'),
          wallets,
        ),
      });
    },
  });
}
