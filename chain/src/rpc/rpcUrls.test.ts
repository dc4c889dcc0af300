import { parseRpcUrls } from './rpcUrls';

test('splits a setting at commas', () => {
  expect(
    parseRpcUrls({ RPC_URL_BNB: 'http://127.0.0.1:1, http://127.0.0.1:2,' }),
  ).toEqual({
    bnb: ['http://127.0.0.1:1', 'http://127.0.0.1:2'],
  });
});

test('a blank setting configures nothing', () => {
  expect(parseRpcUrls({ RPC_URL_BASE: ' ' })).toEqual({});
});
