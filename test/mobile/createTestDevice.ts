import { RefreshControl } from 'react-native';
import type {
  DeviceServices,
  KeyValueStorage,
  PushMessage,
  PushPermission,
  TimePickerProps,
} from '../../mobile/src/device';

export function createMemoryStorage(): KeyValueStorage & {
  values: Map<string, string>;
} {
  const values = new Map<string, string>();
  return {
    values,
    getItem: async key => values.get(key) ?? null,
    setItem: async (key, value) => {
      values.set(key, value);
    },
    removeItem: async key => {
      values.delete(key);
    },
  };
}

/** A subscribe function whose `emit` calls every current listener. */
function createEventSource<Value>() {
  const listeners = new Set<(value: Value) => void>();
  function subscribe(listener: (value: Value) => void) {
    listeners.add(listener);
    return () => {
      listeners.delete(listener);
    };
  }
  subscribe.emit = (value: Value) =>
    listeners.forEach(listener => listener(value));
  return subscribe;
}

/** Mock device services. Emit an event with, for example, `device.pushChannel.onTap.emit(message)`. */
export function createTestDevice() {
  return {
    storage: createMemoryStorage(),
    connectivity: { subscribe: createEventSource<boolean>() },
    pushChannel: {
      requestPermission: jest.fn(
        async (): Promise<PushPermission> => 'granted',
      ),
      getPermission: jest.fn(async (): Promise<PushPermission> => 'granted'),
      getToken: jest.fn(async (): Promise<string | null> => 'a1b2'),
      takeLaunchMessage: jest.fn(async (): Promise<PushMessage | null> => null),
      onTokenChange: createEventSource<string>(),
      onReceive: createEventSource<PushMessage>(),
      onTap: createEventSource<PushMessage>(),
    },
    deepLinks: {
      getLaunchUrl: jest.fn(async (): Promise<string | null> => null),
      onOpen: createEventSource<string>(),
    },
    widgetBridge: { saveState: jest.fn(), clearState: jest.fn() },
    haptics: { trigger: jest.fn() },
    clipboard: { getText: jest.fn(async () => ''), setText: jest.fn() },
    confirmAction: jest.fn(async () => true),
    shareTextFile: jest.fn(async () => {}),
    openSystemSettings: jest.fn(async () => {}),
    TimePicker: jest.fn((_props: TimePickerProps) => null),
    RefreshControl,
  } satisfies DeviceServices;
}

export type TestDevice = ReturnType<typeof createTestDevice>;
