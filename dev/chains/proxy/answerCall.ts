import { isHex, toHex } from 'viem';
import type { RpcAnswer, RpcCall, RpcProxyOptions } from './types';

type LogFilter = { fromBlock?: string; toBlock?: string };

async function forwardCall(nodeUrl: string, call: RpcCall): Promise<RpcAnswer> {
  const response = await fetch(nodeUrl, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ jsonrpc: '2.0', ...call }),
  });
  return (await response.json()) as RpcAnswer;
}

async function resolveBlockNumber(nodeUrl: string, block = 'latest') {
  if (block === 'earliest') {
    return 0;
  }
  if (isHex(block)) {
    return Number(block);
  }
  const head = await forwardCall(nodeUrl, { id: 0, method: 'eth_blockNumber' });
  return 'result' in head ? Number(head.result) : NaN;
}

async function answerLogQuery(
  nodeUrl: string,
  call: RpcCall,
  { maxLogBlocks = Infinity }: RpcProxyOptions,
): Promise<RpcAnswer> {
  if (maxLogBlocks === 0) {
    const message = 'the method eth_getLogs does not exist/is not available';
    return { error: { code: -32601, message } };
  }
  const [filter] = call.params as [LogFilter];
  const fromBlock = await resolveBlockNumber(nodeUrl, filter.fromBlock);
  const toBlock = await resolveBlockNumber(nodeUrl, filter.toBlock);
  if (toBlock - fromBlock + 1 > maxLogBlocks) {
    const message = `exceed maximum block range: ${maxLogBlocks}`;
    return { error: { code: -32602, message } };
  }
  return forwardCall(nodeUrl, call);
}

/** Like geth, lowers the gas of a call silently. */
function capGas(call: RpcCall, gasCap: number): RpcCall {
  const [request, ...rest] = call.params as [{ gas?: string }, ...unknown[]];
  const gas = toHex(Math.min(Number(request.gas ?? gasCap), gasCap));
  return { ...call, params: [{ ...request, gas }, ...rest] };
}

/** Answers one JSON-RPC call as a provider with these limits would. */
export async function answerCall(
  nodeUrl: string,
  call: RpcCall,
  options: RpcProxyOptions,
): Promise<RpcAnswer> {
  const intercepted = options.interceptCall?.(call);
  if (intercepted) {
    return intercepted;
  }
  if (call.method === 'eth_getLogs') {
    return answerLogQuery(nodeUrl, call, options);
  }
  if (call.method === 'eth_call' && options.gasCap) {
    return forwardCall(nodeUrl, capGas(call, options.gasCap));
  }
  return forwardCall(nodeUrl, call);
}
