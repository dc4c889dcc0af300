import { defineView, field } from '../batch/defineView';

/** Position managers are ERC-721 contracts. MasterChef mirrors the balance and index for its stakers. */
export const NFT = {
  balanceOf: defineView(
    'balanceOf(address)',
    { count: field.counter(0) },
    { typicalGas: 4500 },
  ),
  ownerOf: defineView(
    'ownerOf(uint256)',
    { holder: field.address(0) },
    { typicalGas: 7000 },
  ),
  tokenOfOwnerByIndex: defineView('tokenOfOwnerByIndex(address,uint256)', {
    tokenId: field.counter(0),
  }),
  nextTokenId: defineView('nextTokenId()', { tokenId: field.counter(0) }),
};
