import { readFileSync } from 'node:fs';
import { FIXTURES, getFixturePath } from './support/widgetFixtures';

// After changing the snapshot, run: npx tsx test/ios/support/writeWidgetFixtures.ts
it.each(Object.keys(FIXTURES))(
  'gives XCTest the %s that the TypeScript code builds',
  name => {
    const committedJson = readFileSync(getFixturePath(name), 'utf8');

    expect(JSON.parse(committedJson)).toEqual(FIXTURES[name]);
  },
);
