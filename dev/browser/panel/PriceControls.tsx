import { useState } from 'react';
import {
  PRICE_TARGETS,
  type DemoData,
  type PriceTarget,
} from '../../stack/devApiTypes';
import ActionButton from './ActionButton';
import { movePrice } from './api';

type Props = { pools: DemoData['pools'] };

const TARGET_LABELS: Record<PriceTarget, string> = {
  belowRangeTick: 'Swap below range',
  inRangeTick: 'Swap into range',
  aboveRangeTick: 'Swap above range',
};

export default function PriceControls({ pools }: Props) {
  const [poolId, setPoolId] = useState(pools[0]?.id ?? '');

  return (
    <div className="controls">
      <select
        aria-label="Pool"
        value={poolId}
        onChange={event => setPoolId(event.target.value)}
      >
        {pools.map(({ id, label }) => (
          <option key={id} value={id}>
            {label}
          </option>
        ))}
      </select>
      {PRICE_TARGETS.map(target => (
        <ActionButton
          key={target}
          title={TARGET_LABELS[target]}
          action={() => movePrice(poolId, target)}
        />
      ))}
    </div>
  );
}
