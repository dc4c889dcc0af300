import { groupBy, range, windowed } from 'es-toolkit';
import fc from 'fast-check';
import { buildPosition, WETH_USDC_TICKS } from '../../../test/fixtures';
import {
  AlertSimulator,
  DELIVERY_FAULTS,
} from '../../../test/fixtures/AlertSimulator';
import type { PositionStatus, User } from '../documents';
import { MINUTE_MS } from '../durations';

const POSITION_INDEXES = range(5);
const { tickLower, tickUpper, currentTick } = WETH_USDC_TICKS;
const TICKS = [
  tickLower - 1,
  tickLower + 50,
  currentTick,
  tickUpper - 200,
  tickUpper - 1,
  tickUpper,
];

/** Generates `arbitrary` in one case out of six, and no update otherwise. */
function generateOccasionally<Update extends object>(
  arbitrary: fc.Arbitrary<Update>,
) {
  return fc.oneof(
    { arbitrary: fc.constant({}), weight: 5 },
    { arbitrary, weight: 1 },
  );
}

/** At most 40 steps of 25 minutes, so that no alert reaches the 24-hour retry limit. */
const stepsArbitrary = fc.array(
  fc.record({
    minutes: fc.integer({ min: 0, max: 25 }),
    fault: fc.oneof(fc.constant(null), fc.constantFrom(...DELIVERY_FAULTS)),
    positionIndexes: fc.subarray(POSITION_INDEXES),
    tick: fc.constantFrom(...TICKS),
    liquidityUpdate: generateOccasionally(
      fc.record({ liquidity: fc.constantFrom('0', '1') }),
    ),
    muteUpdate: generateOccasionally(fc.record({ alertEnabled: fc.boolean() })),
    userUpdate: generateOccasionally(
      fc.constantFrom<Partial<User>>(
        { alertsEnabled: false },
        { alertsEnabled: true },
        { quietStart: '14:30', quietEnd: '16:00' },
        { quietStart: '17:00', quietEnd: '07:00' },
        { quietStart: null, quietEnd: null },
        { nearEdgePercent: null },
        { nearEdgePercent: 20 },
      ),
    ),
  }),
  { maxLength: 40, size: 'max' },
);
type Steps =
  typeof stepsArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** An independent check that relies on the user's time zone being UTC. */
function isQuiet({ user: { quietStart, quietEnd }, now }: AlertSimulator) {
  if (quietStart === null || quietEnd === null) {
    return false;
  }
  const time = new Date(now).toISOString().slice(11, 16);
  return quietStart < quietEnd
    ? time >= quietStart && time < quietEnd
    : time >= quietStart || time < quietEnd;
}

function runSimulation(steps: Steps) {
  const positions = POSITION_INDEXES.map(index =>
    buildPosition({ positionKey: String(index) }),
  );
  const simulator = new AlertSimulator({ nearEdgePercent: 10 }, positions);
  /** What the user believes. Closing or muting a position releases us from that belief. */
  const believedStatuses = new Map<string, PositionStatus>();

  function collectAlerts() {
    const alerts = simulator.pushes.splice(0).flatMap(push => push.alerts);
    const mutedIds = positions
      .filter(
        position => !position.alertEnabled || !simulator.user.alertsEnabled,
      )
      .map(position => position.id);
    for (const { id, status } of positions) {
      if (alerts.some(alert => alert.positionId === id)) {
        believedStatuses.set(id, status);
      } else if (mutedIds.includes(id) || status === 'closed') {
        believedStatuses.delete(id);
      } else if (!believedStatuses.has(id) && simulator.dueAt === null) {
        believedStatuses.set(id, status);
      }
    }
    return alerts.map(alert => ({
      ...alert,
      sentAt: simulator.now,
      wasQuiet: isQuiet(simulator),
      wasMuted: mutedIds.includes(alert.positionId),
      actualStatus: positions.find(({ id }) => id === alert.positionId)?.status,
    }));
  }

  const sentAlerts = collectAlerts();
  for (const step of steps) {
    const selected = positions.filter((_, index) =>
      step.positionIndexes.includes(index),
    );
    simulator.fault = step.fault;
    selected.forEach(position => Object.assign(position, step.muteUpdate));
    if (Object.keys(step.userUpdate).length > 0) {
      simulator.updateUser(step.userUpdate);
    }
    sentAlerts.push(...collectAlerts());
    simulator.commit(
      { currentTick: step.tick, ...step.liquidityUpdate },
      selected,
    );
    sentAlerts.push(...collectAlerts());
    simulator.advanceMinutes(step.minutes);
    sentAlerts.push(...collectAlerts());
  }

  simulator.fault = null;
  for (let hour = 0; hour < 24; hour++) {
    simulator.advanceMinutes(60);
    sentAlerts.push(...collectAlerts());
  }
  return { simulator, sentAlerts, believedStatuses };
}

const runs = fc
  .sample(stepsArbitrary, { seed: 20270109, numRuns: 300 })
  .map(runSimulation);
const allAlerts = runs.flatMap(run => run.sentAlerts);

test('the runs send every kind of alert many times', () => {
  const alertsByKind = Object.values(groupBy(allAlerts, alert => alert.kind));

  expect(alertsByKind.filter(alerts => alerts.length > 500)).toHaveLength(3);
});

test('two different exit alerts for a position are at least 30 minutes apart', () => {
  const violations = runs.flatMap(({ sentAlerts }) => {
    const exits = sentAlerts.filter(alert => alert.kind === 'out_of_range');
    return Object.values(groupBy(exits, exit => exit.positionId))
      .flatMap(positionExits => windowed(positionExits, 2))
      .filter(
        ([first, second]) =>
          first.id !== second.id &&
          second.sentAt - first.sentAt < 30 * MINUTE_MS,
      );
  });

  expect(violations).toEqual([]);
});

test('nothing is sent in quiet hours', () => {
  expect(allAlerts.filter(alert => alert.wasQuiet)).toEqual([]);
});

test('nothing is sent while either switch is off', () => {
  expect(allAlerts.filter(alert => alert.wasMuted)).toEqual([]);
});

test('every alert is about an open position and is true when sent', () => {
  const falseAlerts = allAlerts.filter(
    ({ kind, actualStatus }) =>
      actualStatus !== (kind === 'out_of_range' ? 'out_of_range' : 'in_range'),
  );

  expect(falseAlerts).toEqual([]);
});

test('once faults end, every user believes the actual statuses', () => {
  const misreportedPositions = runs.flatMap(({ simulator, believedStatuses }) =>
    simulator.positions.filter(
      ({ id, status }) => (believedStatuses.get(id) ?? status) !== status,
    ),
  );

  expect(misreportedPositions).toEqual([]);
});

test('once faults end, nothing stays pending', () => {
  expect(runs.filter(run => run.simulator.dueAt !== null)).toHaveLength(0);
});
