import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

// Codegen cannot resolve imported types, so these repeat those of PushChannel.
type Permission = 'undetermined' | 'granted' | 'denied';
type Message = { title: string; body: string; link: string | null };

export interface Spec extends TurboModule {
  requestPermission(): Promise<Permission>;
  getPermission(): Promise<Permission>;
  getToken(): Promise<string | null>;
  /** Returns the last tapped push, and null until the next tap. */
  takeTappedMessage(): Promise<Message | null>;
  readonly onTokenChange: CodegenTypes.EventEmitter<string>;
  readonly onReceive: CodegenTypes.EventEmitter<Message>;
  /** Has no payload: takeTappedMessage delivers each tap once, even if it preceded the listener. */
  readonly onTap: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativePushChannel');
