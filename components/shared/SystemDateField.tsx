import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, Pressable } from 'react-native';
import { isDark } from '@/constants/themes';
import { dayOf, startOf } from '@/core/repeat';
import type { DateFieldProps } from '@/hooks/useDevice';
import { useFormat } from '@/hooks/useLocale';
import { usePalette, useThemeId } from '@/hooks/useTheme';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';

/** The phone's own date picker: Android's dialog, or the iOS calendar in a dialog of the app's. */
export function SystemDateField({ day, label, testID, onChange, children }: DateFieldProps): ReactNode {
  const { t } = useTranslation();
  const { locale } = useFormat();
  const { accent } = usePalette();
  const themeId = useThemeId();
  const [picked, setPicked] = useState<Date | null>(null);

  function accept(date: Date): void {
    setPicked(null);
    onChange(dayOf(date));
  }

  function open(): void {
    const value = day ? startOf(day) : new Date();
    if (Platform.OS === 'android')
      DateTimePickerAndroid.open({ mode: 'date', value, onValueChange: (_, date) => accept(date) });
    else setPicked(value);
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={label}
        testID={testID}
        onPress={open}
        className="shrink active:opacity-60"
      >
        {children}
      </Pressable>
      {picked && (
        <Dialog label={label} onClose={() => setPicked(null)}>
          <DateTimePicker
            mode="date"
            display="inline"
            value={picked}
            locale={locale}
            accentColor={accent}
            themeVariant={isDark(themeId) ? 'dark' : 'light'}
            onValueChange={(_, date) => setPicked(date)}
          />
          <Button testID="confirm" label={t('common.done')} onPress={() => accept(picked)} />
        </Dialog>
      )}
    </>
  );
}
