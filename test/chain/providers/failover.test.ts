import { inspect } from 'node:util';
import { createRpcClients } from '@rangebell/chain';
import type { Address } from '@rangebell/core';
import { numberToHex } from 'viem';
import {
  startRpcProxy,
  type RpcProxy,
  type RpcProxyOptions,
} from '../../../dev/chains';
import { createLocalReader } from '../support/createLocalReader';
import {
  startReaderFixture,
  type ReaderFixture,
} from '../support/readerFixture';

const API_KEY = 'secret-api-key';

function overrideResult(method: string, result: unknown): RpcProxyOptions {
  return {
    interceptCall: call => (call.method === method ? { result } : undefined),
  };
}

const FAULTS: [string, RpcProxyOptions][] = [
  ['drops connections', { interceptRequest: () => 'disconnect' }],
  [
    'answers HTTP 502',
    { interceptRequest: () => ({ status: 502, body: `<p>${API_KEY}</p>` }) },
  ],
  [
    'answers with errors under HTTP 200',
    {
      interceptCall: () => ({
        error: { code: -32000, message: `Invalid key ${API_KEY}` },
      }),
    },
  ],
  ['serves another chain', overrideResult('eth_chainId', '0x1')],
  ['returns nothing from calls', overrideResult('eth_call', '0x')],
];

let fixture: ReaderFixture;
let faultyProxy: RpcProxy;
let faultyUrl: string;
let owner: Address;

beforeAll(async () => {
  fixture = await startReaderFixture(['uniswap_v3']);
  faultyProxy = await startRpcProxy(fixture.chain.url);
  faultyUrl = `${faultyProxy.url}/${API_KEY}`;
  const wallet = fixture.createWallet();
  await wallet.mintPosition(await fixture.createPool('uniswap_v3'));
  owner = wallet.owner;
});
afterAll(() => Promise.all([faultyProxy.stop(), fixture.stop()]));

function scanWallet(urls: string[], signal?: AbortSignal) {
  const reader = createLocalReader({ base: urls });
  return reader.readWallet('base', { owner, knownPositions: [] }, { signal });
}

describe.each(FAULTS)('an endpoint that %s', (_, options) => {
  beforeEach(() => faultyProxy.setOptions(options));

  test('fails over to the next one', async () => {
    const { positions } = await scanWallet([faultyUrl, fixture.proxy.url]);

    expect(positions).toHaveLength(1);
  });

  test('alone fails with an error that reveals no part of its URL', async () => {
    const error = await scanWallet([faultyUrl]).catch(reason => reason);

    expect(error).toMatchObject({ name: 'RpcError' });
    expect(inspect(error, { depth: null })).not.toMatch(
      /secret-api-key|127\.0\.0\.1/,
    );
  });
});

test('a frozen endpoint gives way to one with a newer head', async () => {
  faultyProxy.setOptions(
    overrideResult('eth_getBlockByNumber', { number: '0x1', timestamp: '0x1' }),
  );

  const { block } = await scanWallet([faultyUrl, fixture.proxy.url]);

  expect(block.number).toBe(
    Number(await fixture.chain.client.getBlockNumber()),
  );
});

test('a request that hangs is sent to the next endpoint after its timeout', async () => {
  faultyProxy.setOptions({ interceptRequest: () => 'hang' });
  const client = createRpcClients(
    { base: [faultyUrl, fixture.chain.url] },
    { requestTimeoutMs: 1000 },
  ).base;

  const { number } = await client.readHeadBlock();

  expect(BigInt(number)).toBe(await fixture.chain.client.getBlockNumber());
});

test('later requests skip an endpoint that failed', async () => {
  faultyProxy.setOptions({ interceptRequest: () => 'disconnect' });
  faultyProxy.resetStats();

  await scanWallet([faultyUrl, fixture.proxy.url]);

  expect(faultyProxy.stats.callCountByMethod).not.toHaveProperty('eth_call');
});

test('the abort signal ends a read that hangs', async () => {
  const controller = new AbortController();
  faultyProxy.setOptions({
    interceptRequest(calls) {
      if (calls.some(({ method }) => method === 'eth_call')) {
        controller.abort();
        return 'hang';
      }
    },
  });

  await expect(
    scanWallet([faultyUrl], controller.signal),
  ).rejects.toMatchObject({ name: 'AbortError' });
});

test('a network without a URL fails and names its setting', async () => {
  await expect(scanWallet([])).rejects.toThrow('RPC_URL_BASE');
});

test.each(['127.0.0.1:1', 'ws://127.0.0.1:1'])(
  '%s is reported as an invalid URL',
  async url => {
    await expect(scanWallet([url])).rejects.toMatchObject({
      kind: 'invalid_url',
    });
  },
);

test('a head that is one block behind the last does not cause a failover', async () => {
  const timestamp = numberToHex(Math.floor(Date.now() / 1000));
  const { base } = createRpcClients({ base: [faultyUrl, fixture.proxy.url] });
  fixture.proxy.resetStats();

  for (const number of ['0x2', '0x1']) {
    faultyProxy.setOptions(
      overrideResult('eth_getBlockByNumber', { number, timestamp }),
    );
    await base.readHeadBlock();
  }

  expect(fixture.proxy.stats.requestCount).toBe(0);
});

test('a diagnosis names a frozen endpoint and the time of its head', async () => {
  faultyProxy.setOptions(
    overrideResult('eth_getBlockByNumber', { number: '0x1', timestamp: '0x1' }),
  );
  const { base } = createRpcClients({ base: [faultyUrl] });

  expect(await base.diagnoseEndpoints()).toEqual([
    'base endpoint 1: the head block is from 1970-01-01T00:00:01.000Z',
  ]);
});
