import type { AlertKind } from '../documents';
import type { Alert } from './buildAlert';
import { buildPushes } from './buildPushes';

function buildAlerts(kind: AlertKind, pairNames: string[]): Alert[] {
  return pairNames.map((pairName, index) => ({
    id: `${kind}-${index}`,
    kind,
    positionId: `position-${index}`,
    pairName,
    title: pairName,
    body: '',
  }));
}

test('a single push opens its position and collapses on its alert id', () => {
  const [push] = buildPushes(buildAlerts('out_of_range', ['A/B']));

  expect(push?.options).toEqual({
    link: 'rangebell://position/position-0',
    collapseId: 'out_of_range-0',
  });
});

test('three alerts stay separate, with the exit last', () => {
  const pushes = buildPushes([
    ...buildAlerts('out_of_range', ['A/B']),
    ...buildAlerts('back_in_range', ['C/D']),
    ...buildAlerts('near_edge', ['E/F']),
  ]);

  expect(pushes.map(push => push.title)).toEqual(['C/D', 'E/F', 'A/B']);
});

test('four alerts become a summary that names the exits first and opens the history', () => {
  const pushes = buildPushes([
    ...buildAlerts('back_in_range', ['C/D', 'C/D', 'E/F']),
    ...buildAlerts('out_of_range', ['A/B']),
  ]);

  expect(pushes).toMatchObject([
    {
      title: '1 position is out of range',
      body: 'Out of range: A/B. Back in range: C/D (2), E/F.',
      options: { link: 'rangebell://alerts' },
    },
  ]);
});

test('a summary names three pairs and counts the rest', () => {
  const pairNames = Array.from(
    { length: 10_000 },
    (_, index) => `T${index}/USDC`,
  );

  expect(buildPushes(buildAlerts('out_of_range', pairNames))).toMatchObject([
    {
      title: '10,000 positions are out of range',
      body: 'Out of range: T0/USDC, T1/USDC, T2/USDC and 9,997 more.',
    },
  ]);
});
