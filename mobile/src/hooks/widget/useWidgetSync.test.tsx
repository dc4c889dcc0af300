import { MINUTE_MS, type Position } from '@rangebell/core';
import { act } from '@testing-library/react-native';
import { buildFolder, buildPosition, NOW } from '../../../../test/fixtures';
import { renderWithApp } from '../../../../test/mobile/renderWithApp';
import { ACTIVE_POSITIONS_QUERY_KEY } from '../positions/useActivePositions';
import { useWidgetSync } from './useWidgetSync';

const folder = buildFolder({
  id: 'base',
  kind: 'by_network',
  ruleValue: 'base',
});

function WidgetSync() {
  useWidgetSync();
  return null;
}

async function renderWidgetSync(
  options: Parameters<typeof renderWithApp>[1] = {},
) {
  const { device, queryClient } = await renderWithApp(<WidgetSync />, {
    positions: [buildPosition()],
    folders: [folder],
    queries: [[['widgetToken'], 'token-1']],
    isOnline: false,
    ...options,
  });
  await passDebounce();
  return {
    saveState: device.widgetBridge.saveState,
    updatePosition: (changes: Partial<Position>) =>
      act(async () =>
        queryClient.setQueryData(ACTIVE_POSITIONS_QUERY_KEY, [
          buildPosition(changes),
        ]),
      ),
  };
}

function passDebounce() {
  return act(() => jest.advanceTimersByTimeAsync(1000));
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['queueMicrotask'] }));
afterEach(() => jest.useRealTimers());

it('saves the token, the chosen folder and a snapshot of every folder', async () => {
  const { saveState } = await renderWidgetSync({
    preferences: { widgetFolderId: folder.id },
  });

  expect(saveState.mock.lastCall[0]).toMatchObject({
    token: 'token-1',
    defaultFolderId: 'base',
    snapshots: [
      { folderId: 'base', positionCount: 1 },
      { folderId: 'all', positionCount: 1 },
    ],
  });
});

it('defaults to All when the chosen folder was deleted', async () => {
  const { saveState } = await renderWidgetSync({
    preferences: { widgetFolderId: 'deleted' },
  });

  expect(saveState.mock.lastCall[0].defaultFolderId).toBe('all');
});

it('saves a burst of changes once', async () => {
  const { saveState, updatePosition } = await renderWidgetSync();
  saveState.mockClear();

  await updatePosition({ status: 'closed' });
  await updatePosition({ status: 'out_of_range' });
  await passDebounce();

  expect(saveState).toHaveBeenCalledTimes(1);
  expect(saveState.mock.lastCall[0].snapshots[0].outOfRangeCount).toBe(1);
});

it('does not save a change that no widget shows', async () => {
  const { saveState, updatePosition } = await renderWidgetSync();

  await updatePosition({ valueUsd: 1 });
  await passDebounce();

  expect(saveState).toHaveBeenCalledTimes(1);
});

it('does not save a check time that advanced by one minute', async () => {
  const { saveState, updatePosition } = await renderWidgetSync();

  await updatePosition({ updatedAt: NOW + MINUTE_MS });
  await passDebounce();

  expect(saveState).toHaveBeenCalledTimes(1);
});

it('saves a check time that advanced by five minutes', async () => {
  const { saveState, updatePosition } = await renderWidgetSync();
  const updatedAt = NOW + 5 * MINUTE_MS;

  await updatePosition({ updatedAt });
  await passDebounce();

  expect(saveState.mock.lastCall[0].snapshots[0].checkedAt).toBe(updatedAt);
});

it('does not save cached positions while newer ones are loading', async () => {
  const { saveState } = await renderWidgetSync({ isOnline: true });

  expect(saveState).not.toHaveBeenCalled();
});

it('includes archived positions in a folder of closed positions', async () => {
  const archived = buildPosition({
    positionKey: '2',
    status: 'closed',
    archived: true,
  });

  const { saveState } = await renderWidgetSync({
    folders: [buildFolder({ kind: 'by_status', ruleValue: 'closed' })],
    queries: [
      [['widgetArchive'], { positions: [archived], unloadedCount: 40 }],
    ],
  });

  expect(saveState.mock.lastCall[0].snapshots[0]).toMatchObject({
    positionCount: 41,
    rows: [{ positionId: archived.id }],
  });
});
