import { createContext, use, type ComponentType, type ReactNode } from 'react';
import type { ShareFile } from '@/services/sharing';

export interface DateFieldProps {
  /** A calendar day, `yyyy-MM-dd`. */
  day: string | null;
  label: string;
  testID: string;
  onChange(day: string | null): void;
  /** What the field looks like. Pressing it opens the picker. */
  children: ReactNode;
}

/** The parts that only a phone has. The entry point hands them in. */
export interface Device {
  shareFile: ShareFile;
  DateField: ComponentType<DateFieldProps>;
}

export const DeviceContext = createContext<Device | null>(null);

export function useDevice(): Device {
  const device = use(DeviceContext);
  if (!device) throw new Error('useDevice needs a DeviceContext above it.');
  return device;
}
