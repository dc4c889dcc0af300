export const HOST = '127.0.0.1';
export const PROJECT_ID = 'demo-rangebell';

export const PORTS = {
  app: 5173,
  devApi: 5174,
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  tasks: 9499,
};

export const APP_URL = `http://${HOST}:${PORTS.app}`;
export const DEV_API_URL = `http://${HOST}:${PORTS.devApi}`;
export const FUNCTIONS_URL = `http://${HOST}:${PORTS.functions}/${PROJECT_ID}/us-central1`;

/** Points the Admin SDK of a test or benchmark at the stack's emulators. */
export const ADMIN_SDK_ENVIRONMENT = {
  FIRESTORE_EMULATOR_HOST: `${HOST}:${PORTS.firestore}`,
  FIREBASE_AUTH_EMULATOR_HOST: `${HOST}:${PORTS.auth}`,
  METADATA_SERVER_DETECTION: 'none',
};
