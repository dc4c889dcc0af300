import { findMissingKeys, getFunctionsUrl } from './firebaseConfig';

const config = { apiKey: 'key', appId: 'app', projectId: 'demo-project' };

it('accepts a complete configuration', () => {
  expect(findMissingKeys(config)).toEqual([]);
});

it('names the keys that are blank or absent', () => {
  expect(findMissingKeys({ apiKey: ' ', appId: 'app' })).toEqual([
    'apiKey',
    'projectId',
  ]);
});

it("locates the project's deployed functions", () => {
  expect(getFunctionsUrl(config)).toBe(
    'https://us-central1-demo-project.cloudfunctions.net',
  );
});
