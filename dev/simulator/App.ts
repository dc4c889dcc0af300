import { createDeviceServices } from '../../mobile/platform/createDeviceServices';
import { createApp } from '../../mobile/src/app/createApp';
import { FUNCTIONS_URL } from '../stack/settings';
import { connectEmulators } from './connectEmulators';
import { simulatorPushChannel } from './simulatorPushChannel';

export default createApp({
  connectFirebase: connectEmulators,
  device: {
    ...createDeviceServices(FUNCTIONS_URL),
    pushChannel: simulatorPushChannel,
  },
});
