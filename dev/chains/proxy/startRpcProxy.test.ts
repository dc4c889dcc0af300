import { startAnvil, type AnvilProcess } from '../node/startAnvil';
import { startRpcProxy, type RpcProxy } from './startRpcProxy';

const CHAIN_ID_CALL = { id: 1, method: 'eth_chainId' };

/** GAS PUSH0 MSTORE PUSH1 32 PUSH0 RETURN */
const RETURN_REMAINING_GAS = '0x5a5f5260205ff3';

let anvil: AnvilProcess;
let proxy: RpcProxy;

beforeAll(async () => {
  anvil = await startAnvil(['--port=0', '--number=100']);
});

beforeEach(async () => {
  proxy = await startRpcProxy(anvil.url);
});

afterEach(() => proxy.stop());

afterAll(() => anvil.stop());

async function postJson(payload: unknown) {
  const response = await fetch(proxy.url, {
    method: 'POST',
    body: JSON.stringify(payload),
  });
  return { status: response.status, body: await response.json() };
}

test('a batch counts as one request with several calls', async () => {
  await postJson([CHAIN_ID_CALL, { ...CHAIN_ID_CALL, id: 2 }]);

  expect(proxy.stats).toMatchObject({
    requestCount: 1,
    callCountByMethod: { eth_chainId: 2 },
  });
});

test('rateLimitEvery refuses every nth request', async () => {
  proxy.setOptions({ rateLimitEvery: 2 });

  expect((await postJson(CHAIN_ID_CALL)).status).toBe(200);
  expect((await postJson(CHAIN_ID_CALL)).status).toBe(429);
  expect((await postJson(CHAIN_ID_CALL)).status).toBe(200);
});

test.each([
  ['0xa', 'result'],
  ['0xb', 'error'],
])(
  'with maxLogBlocks 10, a query from 0x1 to %s returns the %s field',
  async (toBlock, field) => {
    proxy.setOptions({ maxLogBlocks: 10 });

    const { body } = await postJson({
      id: 1,
      method: 'eth_getLogs',
      params: [{ fromBlock: '0x1', toBlock }],
    });

    expect(body).toHaveProperty(field);
  },
);

test('gasCap limits a call that names no gas', async () => {
  proxy.setOptions({ gasCap: 100_000 });

  const { body } = await postJson({
    id: 1,
    method: 'eth_call',
    params: [{ data: RETURN_REMAINING_GAS }, 'latest'],
  });

  expect(Number(body.result)).toBeLessThan(100_000);
});
