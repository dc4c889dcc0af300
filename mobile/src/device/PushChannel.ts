import type { Unsubscribe } from './Unsubscribe';

export type PushPermission = 'undetermined' | 'granted' | 'denied';

export type PushMessage = {
  title: string;
  body: string;
  /** The rangebell:// link that a tap opens. */
  link: string | null;
};

export interface PushChannel {
  /** Shows the system prompt the first time; later calls return the saved answer. */
  requestPermission(): Promise<PushPermission>;
  getPermission(): Promise<PushPermission>;
  /** Null when the system cannot issue a token, for example while offline. */
  getToken(): Promise<string | null>;
  onTokenChange(listener: (token: string) => void): Unsubscribe;
  /** Reports a push that arrives while the app is in the foreground. */
  onReceive(listener: (message: PushMessage) => void): Unsubscribe;
  /** Reports a tap on a push while the app is running. */
  onTap(listener: (message: PushMessage) => void): Unsubscribe;
  /** Returns the push whose tap launched the app, and null on later calls. */
  takeLaunchMessage(): Promise<PushMessage | null>;
}
