import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { connectFirebase } from '../../mobile/platform/connectFirebase';
import type { ConnectFirebase } from '../../mobile/src/api/firebase';
import { HOST, PORTS, PROJECT_ID } from '../stack/settings';

export const connectEmulators: ConnectFirebase = authStorage => {
  const options = { projectId: PROJECT_ID, apiKey: 'demo-key' };
  const services = connectFirebase(options, authStorage);
  connectAuthEmulator(services.auth, `http://${HOST}:${PORTS.auth}`);
  connectFirestoreEmulator(services.firestore, HOST, PORTS.firestore);
  connectFunctionsEmulator(services.functions, HOST, PORTS.functions);
  return services;
};
