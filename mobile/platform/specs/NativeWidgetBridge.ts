import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  saveState(stateJson: string, snapshotUrl: string): void;
  clearState(): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeWidgetBridge');
