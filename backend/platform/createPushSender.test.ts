import { logger } from 'firebase-functions/logger';
import { createPushSender } from './createPushSender';

const logError = jest.spyOn(logger, 'error').mockImplementation();

test.each([undefined, '', 'none', './AuthKey.p8'])(
  'a send fails when APNS_KEY is %p',
  async key => {
    const sender = createPushSender({
      APNS_KEY: key,
      APNS_KEY_ID: 'KEY1',
      APNS_TEAM_ID: 'TEAM1',
      APNS_BUNDLE_ID: 'com.example.rangebell',
    });

    expect(await sender.send('ab'.repeat(32), 'Title', 'Body')).toBe('failed');
    expect(logError).toHaveBeenLastCalledWith('APNs is not configured', {
      invalidSettings: ['APNS_KEY'],
    });
  },
);
