import { createContext, use } from 'react';

import type { DeviceServices } from '@/lib/device/types';

export const DeviceContext = createContext<DeviceServices | undefined>(undefined);

export function useDevice(): DeviceServices {
  const device = use(DeviceContext);
  if (!device) throw new Error('The app root was given no device services.');
  return device;
}
