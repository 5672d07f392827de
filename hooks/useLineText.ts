import { useTranslation } from 'react-i18next';
import type { Line } from '@/core/model';
import { outcomeOf } from '@/core/outcome';
import { useMeasure } from './useEditor';
import { useDirection, useFormat } from './useLocale';

/** A line in the user's language. A part that the line lacks is empty. */
export type LineText = Readonly<
  Record<'expression' | 'result' | 'error' | 'repeat' | 'people' | 'spoken', string>
>;

/** Arabic digits would turn a sum around even in a left-to-right paragraph, so its order is forced. */
const LEFT_TO_RIGHT = '\u202D';

export function useLineText(line: Line): LineText {
  const { t } = useTranslation();
  const format = useFormat();
  const measure = useMeasure();
  const outcome = outcomeOf(line);

  const order = useDirection() === 'rtl' && line.expression ? LEFT_TO_RIGHT : '';
  const expression = order + format.expression(line.expression);
  const result = !outcome.error && line.expression ? format.amount(outcome.result, measure) : '';
  const error = outcome.error ? t(`error.${outcome.error}`) : '';
  const repeat = line.repeatEnabled ? t(`duration.${line.repeatPeriod}`, { count: line.repeatCount }) : '';
  const people = line.splitEnabled ? format.count(line.splitPeople) : '';
  const parts = [
    line.name,
    expression,
    repeat,
    people && `${t('split.people')} ${people}`,
    result || error || t('line.addAmount'),
  ];
  return { expression, result, error, repeat, people, spoken: parts.filter(Boolean).join(', ') };
}
