export * from './connectLocalChain';
export * from './deriveAddress';
export * from './proxy/startRpcProxy';
export type { RpcCall, RpcProxyOptions } from './proxy/types';
export * from './startLocalChain';
export * from './ticks';
export type { LocalPool, LocalPosition } from './types';
