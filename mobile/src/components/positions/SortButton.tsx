import { POSITION_SORTS, type PositionSort } from '@rangebell/core';
import ArrowDownWideNarrow from 'lucide-react-native/icons/arrow-down-wide-narrow';
import { useState } from 'react';
import { usePreference } from '../../store/preferences';
import IconButton from '../common/IconButton';
import OptionSheet from '../common/OptionSheet';

const SORT_LABELS: Record<PositionSort, string> = {
  urgency: 'Out of range, then nearest to an edge',
  value: 'Highest value',
  fees: 'Most uncollected fees',
};

const OPTIONS = POSITION_SORTS.map(value => ({
  value,
  label: SORT_LABELS[value],
}));

export default function SortButton() {
  const [sort, setSort] = usePreference('positionSort');
  const [isSheetOpen, setIsSheetOpen] = useState(false);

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
        <OptionSheet
          title="Sort by"
          options={OPTIONS}
          value={sort}
          onChange={setSort}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
