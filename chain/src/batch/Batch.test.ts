import { range } from 'es-toolkit';
import { numberToHex } from 'viem';
import { Batch, planBatches, type Call } from './Batch';
import { defineView, field } from './defineView';

const target = '0x00000000000000000000000000000000000000ab';
const TICK = defineView('getTick(bytes32)', { tick: field.int24(0) });

function buildTickCalls(callCount: number): Call[] {
  return range(callCount).map(index => ({
    view: TICK,
    target,
    args: [numberToHex(index, { size: 32 })],
  }));
}

function buildBatch(callCount: number): Batch {
  const batch = new Batch();
  buildTickCalls(callCount).forEach(call => batch.addCall(call));
  return batch;
}

test('1,000 calls with a 32-byte argument fit one batch', () => {
  expect(planBatches(buildTickCalls(1000), Infinity)).toHaveLength(1);
});

test('no request exceeds the size limit of creation code', () => {
  const sizes = planBatches(buildTickCalls(5000), Infinity).map(
    batch => (batch.encodeRequest().length - '0x'.length) / 2,
  );

  expect(Math.max(...sizes)).toBeLessThanOrEqual(49_152);
});

test('decodes a value only after a success', () => {
  expect(buildBatch(4).decodeResponse('0x010200fffffb03')).toEqual([
    { status: 'reverted', value: null },
    { status: 'failed', value: null },
    { status: 'success', value: { tick: -5 } },
    { status: 'empty', value: null },
  ]);
});

test('a response that ends early gives the leading results', () => {
  expect(buildBatch(3).decodeResponse('0x00000007')).toHaveLength(1);
});

test.each(['0x', '0x0000', '0x010101', '0x0109'] as const)(
  'rejects the malformed response %s',
  response => {
    expect(() => buildBatch(2).decodeResponse(response)).toThrow();
  },
);
