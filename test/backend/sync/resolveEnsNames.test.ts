import type { CallableRequest } from 'firebase-functions/https';
import { defineResolveEnsNames } from '../../../backend/src/handlers/resolveEnsNames';
import { USER_ID, WALLET_ADDRESS } from '../../fixtures';
import type { TestContext } from '../support';
import { setUpAccount } from '../support/jestSupport';

let context: TestContext;
setUpAccount(created => (context = created));

function resolveEnsNames(names: string[]) {
  const request = { auth: { uid: USER_ID }, data: { names } };
  return defineResolveEnsNames(() => context).run(request as CallableRequest);
}

test('each name resolves to its address, or to null if it has none', async () => {
  context.chainReader.addressByEnsName.set('main.eth', WALLET_ADDRESS);

  expect(await resolveEnsNames(['unknown.eth', 'main.eth'])).toEqual({
    addresses: [null, WALLET_ADDRESS],
  });
});

test('an unreachable network is an error, not an unknown name', async () => {
  context.chainReader.unreachableNetworks.add('ethereum');

  await expect(resolveEnsNames(['main.eth'])).rejects.toMatchObject({
    code: 'unavailable',
  });
});
