import type { ReactNode } from 'react';
import { Platform, View, type ViewProps } from 'react-native';

/** Sets the layout direction of its children. `I18nManager` is not used, because it needs a restart. */
export function Direction({
  value,
  ...props
}: Omit<ViewProps, 'style'> & { value: 'ltr' | 'rtl' }): ReactNode {
  return <View {...props} {...(Platform.OS === 'web' ? { dir: value } : { style: { direction: value } })} />;
}
