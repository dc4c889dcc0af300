import { buildPosition } from '../../../test/fixtures';
import {
  NETWORK_IDS,
  NETWORKS,
  type NetworkId,
  type Protocol,
} from '../networks';
import { getPositionPage } from './getPositionPage';

function buildProtocolPosition(network: NetworkId, protocol: Protocol) {
  const deployment = NETWORKS[network].deployments.find(
    candidate => candidate.protocol === protocol,
  );
  return buildPosition({
    network,
    managerAddress: deployment?.positionManager,
    positionKey: '7',
  });
}

test.each<[NetworkId, Protocol, string]>([
  ['base', 'uniswap_v3', 'https://app.uniswap.org/positions/v3/base/7'],
  ['unichain', 'uniswap_v4', 'https://app.uniswap.org/positions/v4/unichain/7'],
  [
    'bnb',
    'pancakeswap_v3',
    'https://pancakeswap.finance/liquidity/7?chain=bsc',
  ],
  [
    'base',
    'infinity',
    'https://pancakeswap.finance/liquidity/position/infinityCl/7?chain=base',
  ],
])('a %s %s position links to %s', (network, protocol, expectedUrl) => {
  expect(getPositionPage(buildProtocolPosition(network, protocol)).url).toBe(
    expectedUrl,
  );
});

test('an Aerodrome position links to its NFT on the explorer', () => {
  const position = buildProtocolPosition('base', 'slipstream');
  expect(getPositionPage(position)).toEqual({
    siteName: 'explorer',
    url: `https://basescan.org/nft/${position.managerAddress}/7`,
  });
});

test.each(NETWORK_IDS)('every deployment on %s has a complete URL', network => {
  const urls = NETWORKS[network].deployments.map(
    ({ protocol }) =>
      getPositionPage(buildProtocolPosition(network, protocol)).url,
  );
  expect(urls.join()).not.toContain('undefined');
});
