import firebaseConfig from './firebase.config.json';
import { createDeviceServices } from './platform/createDeviceServices';
import { connectFirebase } from './platform/connectFirebase';
import { findMissingKeys, getFunctionsUrl } from './platform/firebaseConfig';
import MissingConfigScreen from './platform/MissingConfigScreen';
import { createApp } from './src/app/createApp';

function createProductionApp() {
  const missingKeys = findMissingKeys(firebaseConfig);
  if (missingKeys.length > 0) {
    return () => <MissingConfigScreen missingKeys={missingKeys} />;
  }
  return createApp({
    connectFirebase: authStorage =>
      connectFirebase(firebaseConfig, authStorage),
    device: createDeviceServices(getFunctionsUrl(firebaseConfig)),
  });
}

export default createProductionApp();
