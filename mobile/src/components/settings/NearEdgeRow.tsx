import { NEAR_EDGE_PERCENTS, type User } from '@rangebell/core';
import { useState } from 'react';
import ListRow from '../common/ListRow';
import OptionSheet from '../common/OptionSheet';

type Props = {
  percent: User['nearEdgePercent'];
  onChange: (percent: User['nearEdgePercent']) => void;
};

function formatDistance(percent: number | null): string {
  return percent === null ? 'Off' : `Within ${percent}%`;
}

const OPTIONS = [null, ...NEAR_EDGE_PERCENTS].map(value => ({
  value,
  label: formatDistance(value),
}));

export default function NearEdgeRow({ percent, onChange }: Props) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <ListRow
        title="Warn near the edge"
        value={formatDistance(percent)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title="Warn near the edge"
          description="Get one early warning when the price comes this close to either end of a range, measured as a share of its width."
          options={OPTIONS}
          value={percent}
          onChange={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
