import type { CSSProperties, ReactNode } from 'react';
import { View } from 'react-native';
import { isDay } from '@/core/repeat';
import type { DateFieldProps } from '@/hooks/useDevice';

const UNSEEN_COVER: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  opacity: 0,
  cursor: 'pointer',
};

/** The browser's own date input, laid unseen over the field. The phones' picker draws nothing here. */
export function BrowserDateField({ day, label, testID, onChange, children }: DateFieldProps): ReactNode {
  return (
    <View style={{ flexShrink: 1 }}>
      {children}
      <input
        type="date"
        max="9999-12-31"
        aria-label={label}
        data-testid={testID}
        value={day ?? ''}
        onChange={({ target }) => onChange(isDay(target.value) ? target.value : null)}
        onClick={({ currentTarget }) => currentTarget.showPicker()}
        style={UNSEEN_COVER}
      />
    </View>
  );
}
