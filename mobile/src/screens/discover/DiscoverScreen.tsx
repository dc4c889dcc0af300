import type { Pool } from '@rangebell/core';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import IconButton from '../../components/common/IconButton';
import ScreenFrame from '../../components/common/ScreenFrame';
import ScreenHeader from '../../components/common/ScreenHeader';
import SearchField from '../../components/common/SearchField';
import PoolDetailSheet from '../../components/discover/PoolDetailSheet';
import PoolFilterChips from '../../components/discover/PoolFilterChips';
import PoolList from '../../components/discover/PoolList';
import PoolOptionsSheet from '../../components/discover/PoolOptionsSheet';
import { usePoolFilter } from '../../hooks/discover/usePoolFilter';
import { useSearchTermLogging } from '../../hooks/discover/useSearchTermLogging';
import { spacing } from '../../theme';

export default function DiscoverScreen() {
  const { filter, updateFilter, searchText, setSearchText } = usePoolFilter();
  const [selectedPool, setSelectedPool] = useState<Pool | null>(null);
  const [isOptionsOpen, setIsOptionsOpen] = useState(false);
  useSearchTermLogging(searchText);

  return (
    <ScreenFrame>
      <ScreenHeader title="Discover">
        <IconButton
          icon={SlidersHorizontal}
          label="List options"
          color={filter.includeSmallPools ? 'accent' : 'textPrimary'}
          onPress={() => setIsOptionsOpen(true)}
        />
      </ScreenHeader>
      <View style={styles.controls}>
        <SearchField
          label="Search by token"
          value={searchText}
          onChangeText={setSearchText}
        />
        <PoolFilterChips filter={filter} onChange={updateFilter} />
      </View>
      <PoolList
        filter={filter}
        onChangeFilter={updateFilter}
        onSelectPool={setSelectedPool}
      />
      {isOptionsOpen && (
        <PoolOptionsSheet
          filter={filter}
          onChange={updateFilter}
          onClose={() => setIsOptionsOpen(false)}
        />
      )}
      {selectedPool && (
        <PoolDetailSheet
          pool={selectedPool}
          onClose={() => setSelectedPool(null)}
        />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.xs, paddingHorizontal: spacing.lg },
});
