import { onlineManager } from '@tanstack/react-query';
import { persistQueryClientSave } from '@tanstack/react-query-persist-client';
import { renderAsync } from '@testing-library/react-native';
import { createAuthClient } from '../../mobile/src/api/authClient';
import { createApp } from '../../mobile/src/app/createApp';
import { createPersistOptions } from '../../mobile/src/store/queryCache';
import { saveAccount } from '../../mobile/src/store/savedAccount';
import { createAuthServer } from './createAuthServer';
import {
  createSeededQueryClient,
  type CachedData,
} from './createSeededQueryClient';
import { createTestDevice } from './createTestDevice';

/** A fresh installation of the whole app. */
export function createTestPhone() {
  const device = createTestDevice();
  const authServer = createAuthServer();

  async function launchApp({ isOnline = true } = {}) {
    const App = createApp({
      connectFirebase: authServer.connectFirebase,
      device,
    });
    onlineManager.setOnline(isOnline);
    await renderAsync(<App />);
  }

  return { device, authServer, launchApp };
}

/** An installation that has completed onboarding and saved cachedData. */
export async function createOnboardedPhone(cachedData: CachedData) {
  const phone = createTestPhone();
  const { storage } = phone.device;
  const { userId } = await createAuthClient(
    phone.authServer.connectFirebase,
    storage,
  ).signIn();
  await saveAccount(storage, { userId, deviceId: 'device-1' });
  const persistOptions = createPersistOptions(storage, userId, () => true);
  await persistQueryClientSave({
    queryClient: createSeededQueryClient(cachedData),
    ...persistOptions,
  });
  persistOptions.persister.persistClient.flush();
  return phone;
}
