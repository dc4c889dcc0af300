import { createContext } from 'react';
import { useRequiredContext } from '../hooks/common/useRequiredContext';
import type { DeviceServices } from './DeviceServices';

export const DeviceContext = createContext<DeviceServices | null>(null);
DeviceContext.displayName = 'DeviceContext';

export function useDevice(): DeviceServices {
  return useRequiredContext(DeviceContext);
}
