import { resolveFromRoot } from '../paths';
import { assertNoDevSources } from './assertNoDevSources';

test.each(['dev/functions/index.ts', 'test/fixtures/index.ts'])(
  'a bundle that contains %s is rejected',
  sourcePath => {
    expect(() =>
      assertNoDevSources('bundle', [resolveFromRoot(sourcePath)]),
    ).toThrow(sourcePath);
  },
);

test("a dependency's own dev directory is accepted", () => {
  expect(() =>
    assertNoDevSources('bundle', [
      resolveFromRoot('node_modules/library/dev/index.js'),
    ]),
  ).not.toThrow();
});
