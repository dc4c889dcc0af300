import { writeFileSync } from 'node:fs';
import { FIXTURES, getFixturePath } from './widgetFixtures';

for (const [name, fixture] of Object.entries(FIXTURES)) {
  writeFileSync(getFixturePath(name), `${JSON.stringify(fixture, null, 2)}\n`);
}
