import { BottomSheetTextInput, useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { cssInterop } from 'nativewind';
import type { ComponentType, ReactNode } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';
import { isDark } from '@/constants/themes';
import { useDirection } from '@/hooks/useLocale';
import { usePalette, useThemeId } from '@/hooks/useTheme';

cssInterop(BottomSheetTextInput, { className: 'style' });

export const FIELD_FRAME = 'min-h-11 rounded-xl border border-outline bg-page px-3';
export const FIELD_LOOK = `${FIELD_FRAME} font-normal text-[1rem] focus:border-accent`;

export interface InputProps extends TextInputProps {
  'aria-label': string;
}

/** A themed text field with no frame of its own. In a sheet it makes the sheet rise above the keyboard. */
export function Input({ className = '', style, ...props }: InputProps): ReactNode {
  const palette = usePalette();
  const isInSheet = useBottomSheetInternal(true) !== null;
  // The sheet's own field throws on blur in a browser.
  const Field: ComponentType<TextInputProps> =
    isInSheet && Platform.OS !== 'web' ? BottomSheetTextInput : TextInput;
  return (
    <Field
      returnKeyType="done"
      autoComplete="off"
      {...props}
      keyboardAppearance={isDark(useThemeId()) ? 'dark' : 'light'}
      placeholderTextColor={palette.muted}
      // Android paints this colour behind selected text as it is; iOS thins it.
      selectionColor={Platform.OS === 'android' ? `${palette.accent}55` : palette.accent}
      cursorColor={palette.accent}
      selectionHandleColor={palette.accent}
      className={`min-w-0 py-0 text-text web:!text-text web:caret-accent web:placeholder:!text-muted web:outline-none ${className}`}
      style={[{ textAlign: useDirection() === 'rtl' ? 'right' : 'left' }, style]}
    />
  );
}
