import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import { Linking, RefreshControl } from 'react-native';
import type { DeviceServices } from '../src/device';
import { confirmAction } from './confirmAction';
import { connectivity } from './connectivity';
import { createWidgetBridge } from './createWidgetBridge';
import { deepLinks } from './deepLinks';
import { haptics } from './haptics';
import { pushChannel } from './pushChannel';
import { shareTextFile } from './shareTextFile';
import TimePicker from './TimePicker';

/** functionsUrl is the base URL of the Cloud Functions that the widgets call. */
export function createDeviceServices(functionsUrl: string): DeviceServices {
  return {
    storage: createAsyncStorage('rangebell'),
    connectivity,
    pushChannel,
    deepLinks,
    widgetBridge: createWidgetBridge(functionsUrl),
    haptics,
    clipboard: {
      getText: () => Clipboard.getString(),
      setText: text => Clipboard.setString(text),
    },
    confirmAction,
    shareTextFile,
    openSystemSettings: () => Linking.openSettings(),
    TimePicker,
    RefreshControl,
  };
}
