import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { promisify } from 'node:util';
import { runScanCommand } from '../../../chain/cli/runScanCommand';
import { deriveAddress, type LocalPosition } from '../../../dev/chains';
import {
  startReaderFixture,
  type ReaderFixture,
} from '../support/readerFixture';

let fixture: ReaderFixture;
let position: LocalPosition;

beforeAll(async () => {
  fixture = await startReaderFixture(['uniswap_v3']);
  position = await fixture
    .createWallet()
    .mintPosition(await fixture.createPool('uniswap_v3'));
});
afterAll(() => fixture.stop());

async function runScan(
  args: string[],
  env: NodeJS.ProcessEnv = { RPC_URL_BASE: fixture.chain.url },
) {
  const stdout: string[] = [];
  const stderr: string[] = [];
  const exitCode = await runScanCommand(args, env, {
    log: line => stdout.push(line),
    error: line => stderr.push(line),
  });
  return { exitCode, stdout: stdout.join('\n'), stderr: stderr.join('\n') };
}

test('--json prints one array of positions', async () => {
  const { exitCode, stdout } = await runScan([position.owner, '--json']);

  expect(exitCode).toBe(0);
  expect(JSON.parse(stdout)).toMatchObject([
    {
      walletId: position.owner,
      network: 'base',
      dex: 'uniswap_v3',
      positionKey: position.positionKey,
      poolAddress: position.pool.poolAddress,
      token0Symbol: 'WETH',
      token1Symbol: 'USDC',
      feeTierBps: 5,
      tickLower: -1200,
      tickUpper: 1200,
      currentTick: 0,
      liquidity: String(await fixture.chain.getLiquidity(position)),
      amount0: expect.stringMatching(/^0\.0000582\d+$/),
      amount1: expect.stringMatching(/^582\d{5}\.\d+$/),
      feesUncollected0: '0',
      feesUncollected1: '0',
      status: 'in_range',
    },
  ]);
});

test('prints a line for each position of a prefixed address', async () => {
  const { stdout } = await runScan([`base:${position.owner}`]);

  expect(stdout).toMatch(/^Base +Uniswap v3 +#1 +WETH\/USDC +0\.05% +In range/);
});

test('says so when a complete scan finds nothing', async () => {
  expect(await runScan([deriveAddress('empty wallet')])).toMatchObject({
    exitCode: 0,
    stdout: 'No positions found on supported exchanges',
  });
});

test('refuses a possible private key without repeating it', async () => {
  expect(await runScan([`0x${'ab'.repeat(32)}`])).toEqual({
    exitCode: 2,
    stdout: '',
    stderr: 'Not a valid address',
  });
});

test.each([[[]], [['--unknown']]])(
  'prints the usage for arguments %j',
  async args => {
    expect(await runScan(args)).toMatchObject({
      exitCode: 2,
      stderr: expect.stringContaining('Usage'),
    });
  },
);

test('names the settings when no network has a URL', async () => {
  expect(await runScan([position.owner], {})).toMatchObject({
    exitCode: 2,
    stderr: expect.stringContaining('RPC_URL_ETHEREUM'),
  });
});

test('warns about a faulty endpoint that failover hides', async () => {
  const env = { RPC_URL_BASE: `${fixture.chain.url},ws://127.0.0.1:1` };

  expect(await runScan([position.owner], env)).toMatchObject({
    exitCode: 0,
    stderr: expect.stringContaining(
      'Warning: base endpoint 2: not an http or https URL',
    ),
  });
});

test('the process ends quietly when its output pipe closes', async () => {
  const child = spawn(
    process.execPath,
    ['--import=tsx', 'chain/cli/scan.ts', position.owner],
    { env: { RPC_URL_BASE: fixture.chain.url } },
  );
  child.stdout.destroy();

  const [exitCode] = await once(child, 'exit');

  expect(exitCode).toBe(0);
});

test('the process names a failed network, keeps the others and exits with 1', async () => {
  const { url } = fixture.chain;
  const args = ['--import=tsx', 'chain/cli/scan.ts', position.owner, '--json'];
  const env = { RPC_URL_BASE: url, RPC_URL_POLYGON: url };

  const { code, stdout, stderr } = await promisify(execFile)(
    process.execPath,
    args,
    { env },
  ).catch(error => error);

  expect(code).toBe(1);
  expect(stderr).toContain('Polygon scan is incomplete');
  expect(JSON.parse(stdout)).toMatchObject([{ network: 'base' }]);
});
