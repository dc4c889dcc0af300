import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type {
  Connectivity,
  DeviceServices,
  TextFile,
} from '../../../mobile/src/device';
import { browserWidgetBridge } from '../widgets/browserWidgetBridge';
import { browserPushChannel, setPushPermission } from './browserPushChannel';
import BrowserRefreshControl from './BrowserRefreshControl';
import BrowserTimePicker from './BrowserTimePicker';
import { confirmAction } from './confirmAction';
import { subscribeToWindowEvent } from './windowEvents';

/** navigator.onLine is false on a machine with only loopback, where the dev stack still works. */
const connectivity: Connectivity = {
  subscribe(listener) {
    const subscriptions = [
      subscribeToWindowEvent('online', () => listener(true)),
      subscribeToWindowEvent('offline', () => listener(false)),
    ];
    listener(localStorage.getItem('dev.airplaneMode') !== 'true');
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  },
};

async function downloadTextFile({ fileName, content }: TextFile) {
  const anchor = document.createElement('a');
  anchor.download = fileName;
  anchor.href = URL.createObjectURL(new Blob([content]));
  anchor.click();
  URL.revokeObjectURL(anchor.href);
}

async function openSystemSettings() {
  const isAllowed = await confirmAction({
    title: 'System settings',
    message: 'Allow notifications from Rangebell?',
    confirmLabel: 'Allow',
  });
  setPushPermission(isAllowed ? 'granted' : 'denied');
}

export const browserDevice: DeviceServices = {
  storage: createAsyncStorage('rangebell'),
  connectivity,
  pushChannel: browserPushChannel,
  deepLinks: {
    getLaunchUrl: async () =>
      new URLSearchParams(window.location.search).get('link'),
    onOpen: listener =>
      subscribeToWindowEvent('rangebell:link', event => listener(event.detail)),
  },
  widgetBridge: browserWidgetBridge,
  haptics: { trigger() {} },
  clipboard: {
    getText: () => navigator.clipboard.readText(),
    setText: text => navigator.clipboard.writeText(text),
  },
  confirmAction,
  shareTextFile: downloadTextFile,
  openSystemSettings,
  TimePicker: BrowserTimePicker,
  RefreshControl: BrowserRefreshControl,
};
