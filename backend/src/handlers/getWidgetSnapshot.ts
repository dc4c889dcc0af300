import { MINUTE_MS, SECOND_MS } from '@rangebell/core';
import { onRequest } from 'firebase-functions/https';
import { z } from 'zod';
import type { GetContext } from '../context';
import { consumeRateLimit } from '../services/account/consumeRateLimit';
import { readWidgetSnapshot } from '../services/widget/readWidgetSnapshot';
import {
  recordWidgetContact,
  verifyWidgetToken,
} from '../services/widget/widgetToken';

const MAX_INSTANCES = 10;
const RATE_LIMIT = { maxCalls: 30, windowMs: 10 * MINUTE_MS };

const querySchema = z.object({
  folderId: z.string().regex(/^[a-z\d][\w-]{0,127}$/i),
});

/** `GET ?folderId=ID` with `Authorization: Bearer TOKEN`. The widget extension has no Firebase SDK. */
export function defineGetWidgetSnapshot(getContext: GetContext) {
  return onRequest(
    { maxInstances: MAX_INSTANCES },
    async (request, response) => {
      const context = getContext();
      response.set('Cache-Control', 'no-store');

      const token = request.get('Authorization')?.match(/^Bearer (\S+)$/)?.[1];
      const record = token && (await verifyWidgetToken(context, token));
      if (!record) {
        response.set('WWW-Authenticate', 'Bearer').sendStatus(401);
        return;
      }
      const { userId } = record;
      const { retryAfterMs } = await consumeRateLimit(
        context,
        userId,
        'getWidgetSnapshot',
        RATE_LIMIT,
      );
      if (retryAfterMs > 0) {
        const retryAfterSeconds = Math.ceil(retryAfterMs / SECOND_MS);
        response.set('Retry-After', `${retryAfterSeconds}`).sendStatus(429);
        return;
      }
      const folderId = querySchema.safeParse(request.query).data?.folderId;
      if (folderId === undefined) {
        response.status(400).send('folderId is missing or malformed');
        return;
      }

      await recordWidgetContact(context, record);
      const snapshot = await readWidgetSnapshot(context, userId, folderId);
      if (snapshot === null) {
        // Not 404, which also means that the function is not deployed.
        response.sendStatus(410);
        return;
      }
      response.json(snapshot);
    },
  );
}
