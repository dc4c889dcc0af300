import type { ComponentType } from 'react';
import type { RefreshControlProps } from 'react-native';
import type { PushChannel } from './PushChannel';
import type { Unsubscribe } from './Unsubscribe';
import type { WidgetBridge } from './WidgetBridge';

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface Connectivity {
  /** Calls listener with the current state, then on every change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface DeepLinks {
  /** The URL that launched the app. */
  getLaunchUrl(): Promise<string | null>;
  /** Reports a URL that is opened while the app is running. */
  onOpen(listener: (url: string) => void): Unsubscribe;
}

export type HapticKind = 'selection' | 'impact' | 'success' | 'warning';

export interface Haptics {
  trigger(kind: HapticKind): void;
}

export interface Clipboard {
  getText(): Promise<string>;
  setText(text: string): void;
}

export type Confirmation = {
  title: string;
  message: string;
  /** The label of the destructive button. The other button is "Cancel". */
  confirmLabel: string;
};

export type TextFile = { fileName: string; content: string };

/** A subset of the props of react-native-modal-datetime-picker. */
export type TimePickerProps = {
  isVisible: boolean;
  date: Date;
  onConfirm: (date: Date) => void;
  onCancel: () => void;
};

/** Everything that the app needs from the phone. The entry point supplies the implementations. */
export type DeviceServices = {
  storage: KeyValueStorage;
  connectivity: Connectivity;
  pushChannel: PushChannel;
  deepLinks: DeepLinks;
  widgetBridge: WidgetBridge;
  haptics: Haptics;
  clipboard: Clipboard;
  /** Resolves to true when the user confirms. */
  confirmAction(confirmation: Confirmation): Promise<boolean>;
  shareTextFile(file: TextFile): Promise<void>;
  openSystemSettings(): Promise<void>;
  TimePicker: ComponentType<TimePickerProps>;
  RefreshControl: ComponentType<RefreshControlProps>;
};
