import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { CountRange } from '@/constants/limits';
import { readCount } from '@/core/paste/number';
import { useFormat } from '@/hooks/useLocale';
import { IconButton } from '../ui/IconButton';
import { Input } from '../ui/Input';
import { FieldError } from './FieldError';

interface CountFieldProps {
  label: string;
  count: number;
  range: CountRange;
  testID: string;
  onChange(count: number): void;
  /** What shares the field's row. */
  children: ReactNode;
}

/** A count to type or step. One out of range gets a message, and the count from before the typing stands. */
export function CountField({ label, count, range, testID, onChange, children }: CountFieldProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [typed, setTyped] = useState<string | null>(null);
  const lastGood = useRef(count);
  const isBad = typed !== null && readCount(typed, range) === null;

  function type(text: string): void {
    // On the way to 700 the field holds 7 and 70, which nobody meant. Only a count that is not typed on from stands.
    const isNextDigit = typed !== null && text.slice(0, -1) === typed;
    const isErasing = (typed ?? format.count(count)).slice(0, -1) === text;
    if (!isNextDigit && !isErasing) lastGood.current = count;
    setTyped(text);
    onChange(readCount(text, range) ?? lastGood.current);
  }

  function step(by: number): void {
    setTyped(null);
    lastGood.current = count + by;
    onChange(count + by);
  }

  return (
    <>
      <View className="flex-row flex-wrap items-center gap-2">
        <View
          className={`flex-row items-center rounded-xl border ${isBad ? 'border-danger' : 'border-outline'}`}
        >
          <IconButton
            icon="remove"
            size={20}
            label={`${label}: ${t('line.fewer')}`}
            disabled={count <= range.min}
            onPress={() => step(-1)}
          />
          <Input
            testID={testID}
            aria-label={label}
            inputMode="numeric"
            selectTextOnFocus
            value={typed ?? format.count(count)}
            onFocus={() => (lastGood.current = count)}
            onChangeText={type}
            maxFontSizeMultiplier={1.4}
            className="min-h-11 w-[2.75rem] rounded-lg font-semibold text-[1rem] focus:bg-page"
            style={{ textAlign: 'center' }}
          />
          <IconButton
            icon="add"
            size={20}
            label={`${label}: ${t('line.more')}`}
            disabled={count >= range.max}
            onPress={() => step(1)}
          />
        </View>
        {children}
      </View>
      {isBad && <FieldError>{t('line.outOfRange', { ...range })}</FieldError>}
    </>
  );
}
