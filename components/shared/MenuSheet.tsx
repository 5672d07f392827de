import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { BottomInset } from '../layout/BottomInset';
import { Sheet } from '../ui/Sheet';
import { OptionRow, type Option } from './OptionRow';
import { SheetHeading } from './SheetHeading';

interface MenuSheetProps {
  title: string;
  options: readonly Option[];
  /** Choosing an option closes the sheet, unless this is set. */
  staysOpen?: boolean;
  onClose(): void;
}

export function MenuSheet({ title, options, staysOpen, onClose }: MenuSheetProps): ReactNode {
  function choose(option: Option): void {
    if (!staysOpen) onClose();
    option.onPress();
  }
  return (
    <Sheet label={title} onClose={onClose}>
      <BottomSheetScrollView>
        <SheetHeading title={title} onClose={onClose} />
        <View className="pb-4">
          {options.map((option) => (
            <OptionRow key={option.value} {...option} onPress={() => choose(option)} />
          ))}
        </View>
        <BottomInset />
      </BottomSheetScrollView>
    </Sheet>
  );
}
