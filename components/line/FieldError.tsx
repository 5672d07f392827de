import type { ReactNode } from 'react';
import { Text } from '../ui/Text';

export function FieldError({ children }: { children: string }): ReactNode {
  return (
    <Text testID="sheet-error" role="alert" aria-live="polite" variant="label" tone="danger">
      {children}
    </Text>
  );
}
