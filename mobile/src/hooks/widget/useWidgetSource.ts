import { isClosedFolder, type WidgetSource } from '@rangebell/core';
import { useQuery } from '@tanstack/react-query';
import { unionBy } from 'es-toolkit';
import { useMemo } from 'react';
import { fetchWidgetArchive } from '../../api/widget';
import { useAccount } from '../../store/useAccount';
import { useFolderItems } from '../folders/useFolderItems';
import { useFolders } from '../folders/useFolders';
import { useActivePositions } from '../positions/useActivePositions';
import { useNetworkChecks } from '../positions/useNetworkChecks';
import { useWallets } from '../wallets/useWallets';

/** Only a folder of closed positions shows archived ones. */
function useWidgetArchive() {
  const { getSession } = useAccount();
  const { data: folders = [] } = useFolders();
  return useQuery({
    queryKey: ['widgetArchive'],
    queryFn: async () => fetchWidgetArchive(await getSession()),
    enabled: folders.some(isClosedFolder),
  });
}

/** Null while loading, so that cached statuses are never paired with a newer check time. */
export function useWidgetSource(): WidgetSource | null {
  const { data: positions, isFetching, isError } = useActivePositions();
  const { data: items } = useFolderItems();
  const { data: networkChecks } = useNetworkChecks();
  const { data: wallets } = useWallets();
  const { data: archive } = useWidgetArchive();
  const isCurrent = !isFetching && !isError;

  return useMemo(() => {
    if (!isCurrent || !positions || !items) {
      return null;
    }
    return {
      positions: unionBy(positions, archive?.positions ?? [], ({ id }) => id),
      unloadedClosedCount: archive?.unloadedCount,
      items,
      networkChecks: networkChecks ?? [],
      wallets,
    };
  }, [isCurrent, positions, items, networkChecks, wallets, archive]);
}
