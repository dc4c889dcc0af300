import { applyZoneChanges } from './alertState';
import { limitAlertStates } from './limitAlertStates';
import type { ZoneChange } from './rangeZone';

const EXIT: ZoneChange = {
  positionId: 'exit',
  from: 'in_range',
  to: 'out_of_range',
};
const WARNING: ZoneChange = {
  positionId: 'warning',
  from: 'in_range',
  to: 'near_upper',
};
const CLOSURE: ZoneChange = {
  positionId: 'closure',
  from: 'in_range',
  to: 'closed',
};

function listKeptIds(changes: ZoneChange[], maxCount: number) {
  const states = applyZoneChanges(
    [],
    changes.map(change => ({ ...change, alertId: change.positionId })),
  );
  return limitAlertStates(states, maxCount).map(state => state.positionId);
}

describe('limitAlertStates', () => {
  test('drops a state with nothing pending before any pending alert', () => {
    expect(listKeptIds([WARNING, CLOSURE], 1)).toEqual(['warning']);
  });

  test('drops a warning before an exit', () => {
    expect(listKeptIds([WARNING, EXIT], 1)).toEqual(['exit']);
  });
});
