import { EventEmitter, on } from 'node:events';
import { serve } from '@hono/node-server';
import { Hono } from 'hono';
import { streamSSE } from 'hono/streaming';
import { z } from 'zod';
import { DEMO_POOLS, DEMO_WALLETS } from '../chains';
import { connectDemoChain } from './demoChains';
import { PRICE_TARGETS, type DemoData, type RecordedPush } from './devApiTypes';
import { HOST, PORTS } from './settings';
import type { Teardown } from './teardown';

function createPushRoutes() {
  const pushes: RecordedPush[] = [];
  const emitter = new EventEmitter();

  return new Hono()
    .get('/', context => context.json(pushes))
    .post('/', async context => {
      const push = await context.req.json<RecordedPush>();
      pushes.push(push);
      emitter.emit('push', push);
      return context.body(null, 204);
    })
    .get('/stream', context =>
      streamSSE(context, async stream => {
        const events = on(emitter, 'push');
        stream.onAbort(async () => {
          await events.return?.();
        });
        for await (const [push] of events) {
          await stream.writeSSE({ data: JSON.stringify(push) });
        }
      }),
    );
}

function createDemoRoutes() {
  return new Hono()
    .get('/', context =>
      context.json<DemoData>({ wallets: DEMO_WALLETS, pools: DEMO_POOLS }),
    )
    .post('/pools/:poolId/:target', async context => {
      const { poolId, target } = context.req.param();
      const demoPool = DEMO_POOLS.find(({ id }) => id === poolId);
      if (!demoPool) {
        return context.notFound();
      }
      const tick = demoPool[z.enum(PRICE_TARGETS).parse(target)];
      await connectDemoChain(demoPool.network).swapToTick(demoPool.pool, tick);
      return context.body(null, 204);
    });
}

/** Serves the dev panel's data and relays pushes from the functions to the preview. */
export function startDevApi(teardown: Teardown): void {
  const app = new Hono()
    .route('/dev/pushes', createPushRoutes())
    .route('/dev/demo', createDemoRoutes());
  const server = serve({
    fetch: app.fetch,
    hostname: HOST,
    port: PORTS.devApi,
  });
  teardown.add(() => server.close());
}
