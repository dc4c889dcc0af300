import { useBottomSheetModal } from '@gorhom/bottom-sheet';
import type { Position } from '@rangebell/core';
import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { fetchPositionExists } from '../api/positions';
import { useAccountMutation } from '../hooks/common/useAccountMutation';
import { ACTIVE_POSITIONS_QUERY_KEY } from '../hooks/positions/useActivePositions';
import { parseLink } from './parseLink';

/** Opens a rangebell:// link on top of Positions, where an unknown id ends. */
export function useOpenLink(): (url: string) => void {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const { dismissAll: dismissSheets } = useBottomSheetModal();
  const positionLookup = useAccountMutation({
    mutationFn: fetchPositionExists,
  });

  function openPosition(positionId: string) {
    const showDetail = () =>
      navigation.navigate('PositionDetail', { positionId });
    const cachedPositions = queryClient.getQueryData<Position[]>(
      ACTIVE_POSITIONS_QUERY_KEY,
    );
    if (cachedPositions?.some(position => position.id === positionId)) {
      showDetail();
    } else {
      positionLookup.mutate(positionId, {
        onSuccess: exists => exists && showDetail(),
      });
    }
  }

  return function openLink(url) {
    const target = parseLink(url);
    if (!target) {
      return;
    }
    positionLookup.reset();
    dismissSheets();
    const params =
      target.kind === 'folder' ? { folderId: target.id } : undefined;
    navigation.navigate('Tabs', { screen: 'Positions', params }, { pop: true });

    if (target.kind === 'position') {
      openPosition(target.id);
    } else if (target.kind === 'alerts') {
      navigation.navigate('AlertHistory');
    }
  };
}
