import { POSITION_SORTS, type PositionSort } from '@rangebell/core';
import ArrowDownWideNarrow from 'lucide-react-native/icons/arrow-down-wide-narrow';
import { useState } from 'react';
import { usePreference } from '../../store/preferences';
import AppText from '../common/AppText';
import ChipGroup from '../common/ChipGroup';
import IconButton from '../common/IconButton';
import Sheet from '../common/Sheet';

const SORT_LABELS: Record<PositionSort, string> = {
  urgency: 'Urgency',
  value: 'Value',
  fees: 'Uncollected fees',
};

const OPTIONS = POSITION_SORTS.map(value => ({
  value,
  label: SORT_LABELS[value],
}));

export default function SortButton() {
  const [sort, setSort] = usePreference('positionSort');
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectSort(value: PositionSort) {
    setSort(value);
    setIsSheetOpen(false);
  }

  return (
    <>
      <IconButton
        icon={ArrowDownWideNarrow}
        label="Sort positions"
        variant="plain"
        color={sort === 'urgency' ? 'textSecondary' : 'accent'}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title="Sort by" onClose={() => setIsSheetOpen(false)}>
          <ChipGroup
            label="Sort by"
            options={OPTIONS}
            value={sort}
            onChange={selectSort}
          />
          <AppText variant="caption" color="textSecondary">
            Urgency lists out of range first, then nearest to an edge.
          </AppText>
        </Sheet>
      )}
    </>
  );
}
