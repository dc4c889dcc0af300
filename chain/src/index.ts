export { createMemoryChainCache } from './cache/createMemoryChainCache';
export { createChainReader } from './createChainReader';
export { createPoolReader } from './pools';
export { createRpcClients } from './rpc/RpcClient';
export { getRpcUrlVariable, parseRpcUrls, type RpcUrls } from './rpc/rpcUrls';
