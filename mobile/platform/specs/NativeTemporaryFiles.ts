import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Writes content as UTF-8 to the temporary directory and resolves to the file URL. */
  writeTextFile(fileName: string, content: string): Promise<string>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeTemporaryFiles');
