import {
  deriveAddress,
  startLocalChain,
  type LocalChain,
} from '../../../dev/chains';
import { createLocalReader } from '../support/createLocalReader';

const ALICE = deriveAddress('alice');

let chain: LocalChain;

beforeAll(async () => {
  chain = await startLocalChain('ethereum', { protocols: [] });
  await chain.registerEnsName('alice.eth', ALICE);
});
afterAll(() => chain.stop());

function resolveEnsName(name: string, urls = [chain.url]) {
  return createLocalReader({ ethereum: urls }).resolveEnsName(name);
}

test('resolves a name in any letter case', async () => {
  expect(await resolveEnsName('Alice.ETH')).toBe(ALICE);
});

test('an unregistered name has no address', async () => {
  expect(await resolveEnsName('nobody.eth')).toBeNull();
});

test('a name that cannot be normalized has no address', async () => {
  expect(await resolveEnsName('al ice..eth')).toBeNull();
});

test('a missing endpoint is an error, not an unregistered name', async () => {
  await expect(resolveEnsName('alice.eth', [])).rejects.toThrow(
    'RPC_URL_ETHEREUM',
  );
});
