import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { PaywallReason } from '@/stores/pro';

export type Routes = {
  Library: undefined;
  Editor: { id: string; isNew?: boolean };
  Settings: undefined;
  Paywall: { reason: PaywallReason };
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;
