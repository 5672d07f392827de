import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MAX_UNIT } from '@/constants/limits';
import { NO_MEASURE, type Measure } from '@/core/model';
import { useCurrencies } from '@/hooks/useCurrencies';
import { BottomInset } from '../layout/BottomInset';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { OptionRow } from './OptionRow';
import { SearchBox } from './SearchBox';
import { SheetHeading } from './SheetHeading';
import { Signpost } from './Signpost';

/** Enough rows to fill the sheet. The rest are drawn once it has stopped sliding. */
const FIRST_ROWS = 12;

interface MeasurePickerProps {
  chosen: Measure;
  /** Whether what is typed can be taken as a unit. */
  allowsUnit?: boolean;
  onChoose(measure: Measure): void;
  onClose(): void;
}

export function MeasurePicker({ chosen, allowsUnit, onChoose, onClose }: MeasurePickerProps): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [isSettled, setSettled] = useState(false);
  const currencies = useCurrencies(query, chosen.currencyCode);
  const title = t(allowsUnit ? 'measure.title' : 'settings.currency');
  const typed = query.trim();
  const unit = allowsUnit && typed.length <= MAX_UNIT ? typed || chosen.unit : null;

  function choose(measure: Partial<Measure>): void {
    onChoose({ ...NO_MEASURE, ...measure });
    onClose();
  }

  return (
    <Sheet label={title} height={720} onClose={onClose} onSettle={() => setSettled(true)}>
      <SheetHeading title={title} onClose={onClose} />
      <View className="gap-2 px-4 pb-2">
        <SearchBox testID="picker-search" label={t('measure.search')} query={query} onChange={setQuery} />
        {allowsUnit && (
          <Text variant="caption" tone="muted" className="px-1">
            {t('measure.unitHint', { max: MAX_UNIT })}
          </Text>
        )}
      </View>
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        {unit !== null && (
          <OptionRow
            value="unit"
            icon="straighten"
            label={t('measure.useUnit', { unit })}
            chosen={unit === chosen.unit}
            onPress={() => choose({ unit })}
          />
        )}
        {!typed && (
          <OptionRow
            value="none"
            label={t('common.none')}
            chosen={!chosen.currencyCode && !chosen.unit}
            onPress={() => choose({})}
          />
        )}
        {currencies.slice(0, isSettled ? undefined : FIRST_ROWS).map(({ code, name, symbol }) => (
          <OptionRow
            key={code}
            value={code}
            label={code}
            hint={name}
            aside={symbol === code ? undefined : symbol}
            chosen={code === chosen.currencyCode}
            onPress={() => choose({ currencyCode: code })}
          />
        ))}
        {!currencies.length && unit === null && (
          <Signpost icon="search-off" title={t('common.nothingFound')} />
        )}
        <BottomInset />
      </BottomSheetScrollView>
    </Sheet>
  );
}
