import Bell from 'lucide-react-native/icons/bell';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import ConnectionBanner from '../../components/common/ConnectionBanner';
import IconButton from '../../components/common/IconButton';
import QueryFallback from '../../components/common/QueryFallback';
import ScreenFrame from '../../components/common/ScreenFrame';
import ScreenHeader from '../../components/common/ScreenHeader';
import ScreenScrollView from '../../components/common/ScreenScrollView';
import SearchField from '../../components/common/SearchField';
import PositionList from '../../components/positions/PositionList';
import { useFolders } from '../../hooks/folders/useFolders';
import { useActivePositions } from '../../hooks/positions/useActivePositions';
import type { TabScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';

type Props = TabScreenProps<'Positions'>;

export default function PositionsScreen({ navigation, route }: Props) {
  const positionsQuery = useActivePositions();
  const { data: folders } = useFolders();
  const folder =
    folders?.find(({ id }) => id === route.params?.folderId) ?? null;
  const [isSearching, setIsSearching] = useState(false);
  const [searchText, setSearchText] = useState('');
  // Not deferred: FlashList mutates its layout while rendering, so an interrupted render crashes it.
  const searchQuery = searchText.trim();

  function toggleSearch() {
    setIsSearching(!isSearching);
    setSearchText('');
  }

  return (
    <ScreenFrame>
      <ScreenHeader title="Positions">
        <IconButton
          icon={isSearching ? X : Search}
          label={isSearching ? 'Close search' : 'Search positions'}
          onPress={toggleSearch}
        />
        <IconButton
          icon={Bell}
          label="Alert history"
          onPress={() => navigation.navigate('AlertHistory')}
        />
      </ScreenHeader>
      {isSearching && (
        <View style={styles.search}>
          <SearchField
            autoFocus
            label="Token, network, exchange or wallet"
            value={searchText}
            onChangeText={setSearchText}
          />
        </View>
      )}
      {positionsQuery.data ? (
        <PositionList
          folder={folder}
          searchQuery={searchQuery}
          isSearching={isSearching}
        />
      ) : (
        <ScreenScrollView>
          <ConnectionBanner updatedAt={positionsQuery.dataUpdatedAt} />
          <QueryFallback query={positionsQuery} subject="positions" />
        </ScreenScrollView>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
});
