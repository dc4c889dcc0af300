import type { WidgetBridge } from '../src/device';
import NativeWidgetBridge from './specs/NativeWidgetBridge';

export function createWidgetBridge(functionsUrl: string): WidgetBridge {
  const snapshotUrl = `${functionsUrl}/getWidgetSnapshot`;
  return {
    saveState: state =>
      NativeWidgetBridge.saveState(JSON.stringify(state), snapshotUrl),
    clearState: () => NativeWidgetBridge.clearState(),
  };
}
