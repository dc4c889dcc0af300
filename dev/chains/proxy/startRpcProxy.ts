import { once } from 'node:events';
import {
  createServer,
  type IncomingMessage,
  type ServerResponse,
} from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { answerCall } from './answerCall';
import type {
  HttpAnswer,
  RpcCall,
  RpcProxyOptions,
  RpcProxyStats,
} from './types';

function createStats(): RpcProxyStats {
  return { requestCount: 0, callCountByMethod: {}, byteCount: 0 };
}

function countRequest(stats: RpcProxyStats, calls: RpcCall[]) {
  stats.requestCount += 1;
  for (const { method } of calls) {
    stats.callCountByMethod[method] =
      (stats.callCountByMethod[method] ?? 0) + 1;
  }
}

function createRefusal(status: number, code: number, message: string) {
  return {
    status,
    body: { jsonrpc: '2.0', id: null, error: { code, message } },
  };
}

async function answerRequest(
  nodeUrl: string,
  payload: RpcCall | RpcCall[],
  requestNumber: number,
  options: RpcProxyOptions,
): Promise<HttpAnswer> {
  const { rateLimitEvery, maxBatchSize = Infinity } = options;
  const calls = [payload].flat();
  if (rateLimitEvery && requestNumber % rateLimitEvery === 0) {
    return createRefusal(429, -32016, 'over rate limit');
  }
  if (calls.length > maxBatchSize) {
    return createRefusal(
      200,
      -32014,
      `maximum ${maxBatchSize} calls in 1 batch`,
    );
  }
  const answers = await Promise.all(
    calls.map(async call => ({
      jsonrpc: '2.0',
      id: call.id,
      ...(await answerCall(nodeUrl, call, options)),
    })),
  );
  return { status: 200, body: Array.isArray(payload) ? answers : answers[0] };
}

/** Starts a loopback proxy that counts traffic and adds a provider's limits and faults to a node. */
export async function startRpcProxy(
  nodeUrl: string,
  initialOptions: RpcProxyOptions = {},
) {
  let options = initialOptions;
  const stats = createStats();

  async function handleRequest(
    request: IncomingMessage,
    response: ServerResponse,
  ) {
    const requestBody = await text(request);
    const payload: RpcCall | RpcCall[] = JSON.parse(requestBody);
    const calls = [payload].flat();
    countRequest(stats, calls);
    stats.byteCount += requestBody.length;

    const answer =
      options.interceptRequest?.(calls) ??
      (await answerRequest(nodeUrl, payload, stats.requestCount, options));
    if (answer === 'disconnect') {
      response.destroy();
    } else if (answer !== 'hang') {
      const { status, body } = answer;
      const responseBody =
        typeof body === 'string' ? body : JSON.stringify(body);
      stats.byteCount += responseBody.length;
      response.writeHead(status, { 'content-type': 'application/json' });
      response.end(responseBody);
    }
  }

  const server = createServer((request, response) => {
    handleRequest(request, response).catch(error =>
      response.writeHead(502).end(String(error)),
    );
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;

  return {
    url: `http://127.0.0.1:${port}`,
    stats,
    resetStats() {
      Object.assign(stats, createStats());
    },
    /** Replaces all options. */
    setOptions(nextOptions: RpcProxyOptions) {
      options = nextOptions;
    },
    async stop() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}

export type RpcProxy = Awaited<ReturnType<typeof startRpcProxy>>;
