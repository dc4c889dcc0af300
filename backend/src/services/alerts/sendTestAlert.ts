import type { BackendContext } from '../../context';
import { listPushTokens } from '../../db/devices';
import { sendPush } from './sendPush';

/** Tests delivery alone, so it bypasses the switches and quiet hours and logs no event. */
export async function sendTestAlert(context: BackendContext, userId: string) {
  const tokens = await listPushTokens(context.db, userId);
  return sendPush(context, userId, tokens, {
    title: 'Test alert',
    body: 'Rangebell can reach this phone. Range alerts will arrive like this.',
    options: { collapseId: 'test-alert' },
  });
}
