const resolveReanimated = require('react-native-reanimated/jest/resolver');

/** Metro loads these from source, and their worklets only work that way. */
const SOURCE_PACKAGES = [
  '@gorhom/bottom-sheet',
  'react-native-draggable-flatlist',
];

function filterPackage(manifest) {
  if (SOURCE_PACKAGES.includes(manifest.name)) {
    return { ...manifest, main: manifest['react-native'] };
  }
  // The React Native preset mocks files that the package does not export.
  return manifest.name === 'react-native'
    ? { ...manifest, exports: undefined }
    : manifest;
}

module.exports = (request, options) =>
  resolveReanimated(request, { ...options, packageFilter: filterPackage });
