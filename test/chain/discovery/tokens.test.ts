import { shortenAddress, type Token } from '@rangebell/core';
import {
  startReaderFixture,
  type ReaderFixture,
  type TestWallet,
} from '../support/readerFixture';

let fixture: ReaderFixture;

beforeAll(async () => {
  fixture = await startReaderFixture(['uniswap_v3']);
});
afterAll(() => fixture.stop());

/** Returns the token as a scan of a position in it reports it. */
async function scanToken(token: Token): Promise<Token | undefined> {
  const wallet = fixture.createWallet();
  const tokens = [token, fixture.chain.getToken('WETH')] as const;
  await wallet.mintPosition(await fixture.createPool('uniswap_v3', { tokens }));
  const { positions } = await wallet.read();
  return positions
    .flatMap(({ token0, token1 }) => [token0, token1])
    .find(({ address }) => address === token.address);
}

test.each(['string', 'bytes32'] as const)(
  'reads a symbol of type %s',
  async symbolEncoding => {
    const token = await fixture.chain.deployToken({
      symbol: 'MKR',
      decimals: 9,
      symbolEncoding,
    });

    expect(await scanToken(token)).toMatchObject({
      symbol: 'MKR',
      decimals: 9,
    });
  },
);

test.each([
  ['reverts', 'revert'],
  ['uses all its gas', 'outOfGas'],
  ['is empty', 'string'],
] as const)(
  'shows the shortened address when symbol() %s',
  async (_, symbolEncoding) => {
    const token = await fixture.chain.deployToken({
      symbol: '',
      symbolEncoding,
    });

    expect(await scanToken(token)).toMatchObject({
      symbol: shortenAddress(token.address),
      decimals: 18,
    });
  },
);

test('does not assume decimals when decimals() reverts', async () => {
  const token = await fixture.chain.deployToken({
    symbol: 'ODD',
    decimals: null,
  });

  expect(await scanToken(token)).toMatchObject({
    symbol: 'ODD',
    decimals: null,
  });
});

test('sanitizes a long symbol with direction characters', async () => {
  const token = await fixture.chain.deployToken({
    symbol: `\u202e${'A'.repeat(200)}`,
  });

  expect(await scanToken(token)).toMatchObject({
    symbol: `${'A'.repeat(19)}…`,
  });
});

describe('a token whose code changes', () => {
  let wallet: TestWallet;
  let token: Token;

  async function scanTokens(): Promise<Token[]> {
    const { positions } = await wallet.read();
    return positions.flatMap(({ token0, token1 }) => [token0, token1]);
  }

  beforeEach(async () => {
    wallet = fixture.createWallet();
    token = await fixture.chain.deployToken({ symbol: 'PROXY' });
    const tokens = [token, fixture.chain.getToken('WETH')] as const;
    await wallet.mintPosition(
      await fixture.createPool('uniswap_v3', { tokens }),
    );
  });

  test('is read again after it failed once', async () => {
    const restoreChain = await fixture.chain.takeSnapshot();
    await fixture.chain.client.setCode({
      address: token.address,
      bytecode: '0xfe',
    });
    await scanTokens();
    await restoreChain();

    expect(await scanTokens()).toContainEqual(token);
  });

  test('adds no traffic by returning 200 KB', async () => {
    // PUSH3 200,000, then return that many bytes.
    await fixture.chain.client.setCode({
      address: token.address,
      bytecode: '0x62030d405ff3',
    });
    fixture.resetProxy();

    expect(await scanTokens()).toHaveLength(2);
    expect(fixture.proxy.stats.byteCount).toBeLessThan(20_000);
  });
});
