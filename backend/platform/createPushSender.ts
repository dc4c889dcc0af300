import { createPrivateKey } from 'node:crypto';
import type { PushSender } from '@rangebell/core';
import { attempt } from 'es-toolkit';
import { logger } from 'firebase-functions/logger';
import { z } from 'zod';
import { createApnsPushSender } from './createApnsPushSender';

function isPrivateKey(pem: string): boolean {
  const [error] = attempt(() => createPrivateKey(pem));
  return error === null;
}

const apnsSettingsSchema = z.object({
  /** The contents of the .p8 file. */
  APNS_KEY: z.string().refine(isPrivateKey),
  APNS_KEY_ID: z.string().trim().min(1),
  APNS_TEAM_ID: z.string().trim().min(1),
  APNS_BUNDLE_ID: z.string().trim().min(1),
  /** Debug builds get sandbox tokens. */
  APNS_ENVIRONMENT: z.enum(['production', 'sandbox']).default('production'),
});

export const APNS_SETTING_NAMES = apnsSettingsSchema.keyof().options;

/** With incomplete APNs settings every send fails, and tracking keeps working. */
export function createPushSender(environment: NodeJS.ProcessEnv): PushSender {
  const { data: settings, error } = apnsSettingsSchema.safeParse(environment);
  if (error) {
    const invalidSettings = error.issues.map(issue => issue.path.join('.'));
    return {
      async send() {
        logger.error('APNs is not configured', { invalidSettings });
        return 'failed';
      },
    };
  }
  return createApnsPushSender(settings.APNS_BUNDLE_ID, {
    production: settings.APNS_ENVIRONMENT === 'production',
    token: {
      key: settings.APNS_KEY,
      keyId: settings.APNS_KEY_ID,
      teamId: settings.APNS_TEAM_ID,
    },
  });
}
