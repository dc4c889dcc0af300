import {
  ALERT_HISTORY_LINK,
  getFolderLink,
  getPositionLink,
} from '@rangebell/core';
import { parseLink } from './parseLink';

test.each([
  [getFolderLink('aB3'), { kind: 'folder', id: 'aB3' }],
  [getPositionLink('base-0xab-7'), { kind: 'position', id: 'base-0xab-7' }],
  [ALERT_HISTORY_LINK, { kind: 'alerts' }],
  ['RANGEBELL://folder/aB3/?source=widget', { kind: 'folder', id: 'aB3' }],
  ['rangebell://position/', { kind: 'home' }],
  ['rangebell://position/..%2Fwallets', { kind: 'home' }],
  ['rangebell://unknown', { kind: 'home' }],
  ['https://example.com/folder/aB3', null],
])('parses %s', (url, expectedTarget) => {
  expect(parseLink(url)).toEqual(expectedTarget);
});
