import { createPushSender } from './createPushSender';

test.each([undefined, '', 'none'])(
  'a send fails when APNS_KEY is %p',
  async key => {
    const sender = createPushSender({
      APNS_KEY: key,
      APNS_KEY_ID: 'KEY1',
      APNS_TEAM_ID: 'TEAM1',
      APNS_BUNDLE_ID: 'com.example.rangebell',
    });

    expect(await sender.send('ab'.repeat(32), 'Title', 'Body')).toBe('failed');
  },
);
