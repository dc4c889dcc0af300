import { buildPosition, NOW, WETH_USDC_TICKS } from '../../../test/fixtures';
import { AlertSimulator } from '../../../test/fixtures/AlertSimulator';
import { MINUTE_MS } from '../durations';

const INSIDE = { currentTick: WETH_USDC_TICKS.currentTick };
const NEAR_EDGE = { currentTick: WETH_USDC_TICKS.tickUpper - 100 };
const JUST_PAST_WARNING = { currentTick: WETH_USDC_TICKS.tickUpper - 200 };
const OUTSIDE = { currentTick: WETH_USDC_TICKS.tickUpper + 100 };

/** The simulator starts at 14:05. */
const QUIET_HOURS = { quietStart: '14:00', quietEnd: '15:05' };

function getPushedKinds({ pushes }: AlertSimulator) {
  return pushes.flatMap(push => push.alerts.map(alert => alert.kind));
}

function commitEachMinute(
  simulator: AlertSimulator,
  updates: Parameters<AlertSimulator['commit']>[0][],
) {
  for (const update of updates) {
    simulator.commit(update);
    simulator.advanceMinutes(1);
  }
  return simulator;
}

describe('status changes', () => {
  test('an exit and a return each send one push', () => {
    const simulator = commitEachMinute(new AlertSimulator(), [
      OUTSIDE,
      OUTSIDE,
      INSIDE,
    ]);

    expect(getPushedKinds(simulator)).toEqual([
      'out_of_range',
      'back_in_range',
    ]);
  });

  test('closing and refilling out of range is silent', () => {
    const simulator = commitEachMinute(new AlertSimulator(), [
      { liquidity: '0' },
      OUTSIDE,
      { liquidity: '1' },
    ]);

    expect(simulator.pushes).toEqual([]);
    expect(simulator.events).toEqual([]);
  });

  test('a hidden spam position is silent', () => {
    const spamPosition = buildPosition({
      token0Address: '0x1111111111111111111111111111111111111111',
      token1Address: '0x2222222222222222222222222222222222222222',
      token0Symbol: 'claim.example',
    });
    const simulator = commitEachMinute(new AlertSimulator({}, [spamPosition]), [
      OUTSIDE,
    ]);

    expect(simulator.pushes).toEqual([]);
    expect(simulator.events).toEqual([]);
  });

  test('a second exit is held until the repeat window ends', () => {
    const simulator = commitEachMinute(new AlertSimulator(), [
      OUTSIDE,
      INSIDE,
      OUTSIDE,
    ]);

    expect(simulator.events.at(-1)).toMatchObject({
      delivery: 'suppressed',
      reason: 'repeat_window',
    });
    expect(simulator.dueAt).toBe(NOW + 30 * MINUTE_MS);
  });
});

describe('switches', () => {
  test('an exit with the master switch off is not sent after switching on', () => {
    const simulator = commitEachMinute(
      new AlertSimulator({ alertsEnabled: false }),
      [OUTSIDE],
    );
    simulator.updateUser({ alertsEnabled: true });

    expect(simulator.pushes).toEqual([]);
    expect(simulator.events).toMatchObject([
      { delivery: 'suppressed', reason: 'alerts_off' },
    ]);
  });

  test('muting takes precedence over quiet hours', () => {
    const simulator = new AlertSimulator(QUIET_HOURS, [
      buildPosition({ alertEnabled: false }),
    ]);
    simulator.commit(OUTSIDE);

    expect(simulator.events).toMatchObject([
      { delivery: 'suppressed', reason: 'position_muted' },
    ]);
    expect(simulator.dueAt).toBeNull();
  });
});

test('an exit that reverses within quiet hours is never told', () => {
  const simulator = commitEachMinute(new AlertSimulator(QUIET_HOURS), [
    OUTSIDE,
    INSIDE,
  ]);
  simulator.advanceMinutes(60);

  expect(simulator.pushes).toEqual([]);
  expect(simulator.events).toEqual([]);
});

describe('near-edge warnings', () => {
  function getKindsForPath(updates: { currentTick: number }[]) {
    return getPushedKinds(
      commitEachMinute(new AlertSimulator({ nearEdgePercent: 10 }), updates),
    );
  }

  test('a price that oscillates around the warning distance warns once', () => {
    expect(getKindsForPath([NEAR_EDGE, JUST_PAST_WARNING, NEAR_EDGE])).toEqual([
      'near_edge',
    ]);
  });

  test('a second approach warns again', () => {
    expect(getKindsForPath([NEAR_EDGE, INSIDE, NEAR_EDGE])).toEqual([
      'near_edge',
      'near_edge',
    ]);
  });

  test('a warning does not delay the exit alert', () => {
    expect(getKindsForPath([NEAR_EDGE, OUTSIDE])).toEqual([
      'near_edge',
      'out_of_range',
    ]);
  });

  test('a return to the edge sends only the back-in-range note', () => {
    expect(getKindsForPath([OUTSIDE, NEAR_EDGE])).toEqual([
      'out_of_range',
      'back_in_range',
    ]);
  });

  test('an exit replaces a warning that quiet hours hold', () => {
    const simulator = new AlertSimulator({
      ...QUIET_HOURS,
      nearEdgePercent: 10,
    });
    commitEachMinute(simulator, [NEAR_EDGE, OUTSIDE]).advanceMinutes(60);

    expect(getPushedKinds(simulator)).toEqual(['out_of_range']);
  });
});

describe('faults', () => {
  function exitWithFault(fault: AlertSimulator['fault']) {
    const simulator = new AlertSimulator();
    simulator.fault = fault;
    simulator.commit(OUTSIDE);
    return simulator;
  }

  test('repeated failures are logged once', () => {
    const simulator = exitWithFault('send_failed');
    simulator.advanceMinutes(5);

    expect(simulator.events).toMatchObject([
      { delivery: 'failed', sentAt: NOW },
    ]);
  });

  test.each([
    [4, 4],
    [600, 15],
  ])(
    'after %i minutes of failures the retry delay is %i minutes',
    (failingMinutes, expectedDelayMinutes) => {
      const simulator = exitWithFault('send_failed');
      simulator.advanceMinutes(failingMinutes);

      expect(simulator.dueAt).toBe(
        simulator.now + expectedDelayMinutes * MINUTE_MS,
      );
    },
  );

  test('retries end after 24 hours', () => {
    const simulator = exitWithFault('send_failed');
    simulator.advanceMinutes(24 * 60);

    expect(simulator).toMatchObject({ states: [], dueAt: null });
  });

  test('a return after a crashed exit push is still told', () => {
    const simulator = exitWithFault('crash_after_send');
    simulator.fault = null;
    simulator.commit(INSIDE);

    expect(getPushedKinds(simulator)).toEqual([
      'out_of_range',
      'back_in_range',
    ]);
  });
});
