import * as v from 'valibot';
import { LANGUAGES } from '@/constants/languages';
import { MAX_EXPRESSION, REPEAT_RANGE, SPLIT_RANGE, type CountRange } from '@/constants/limits';
import { THEME_IDS } from '@/constants/themes';
import {
  LIBRARY_SORTS,
  LINE_DEFAULTS,
  LINE_SORTS,
  newLine,
  PERIODS,
  PLANS,
  PROGRESS_MODES,
  type CachedEntitlement,
  type Calculation,
  type Line,
  type Settings,
} from '../model';
import { isDay } from '../repeat';
import type { Format, StoredObject } from './record';

const whole = ({ min, max }: CountRange): v.GenericSchema<number> =>
  v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));
const moment = v.pipe(v.number(), v.minValue(-8.64e15), v.maxValue(8.64e15));
const currency = v.pipe(v.string(), v.regex(/^[A-Z]{3}$/));

const CALCULATION_DEFAULTS = {
  currencyCode: null,
  unit: null,
  progressMode: 'count',
  lineSort: 'manual',
} as const;

function withoutDefaults(value: StoredObject, defaults: StoredObject): StoredObject {
  const kept: Record<string, unknown> = {};
  for (const key in defaults) {
    const field = value[key];
    if (Array.isArray(field) ? field.length > 0 : field !== defaults[key]) kept[key] = field;
  }
  return kept;
}

export const compactLine = (line: Line): StoredObject => withoutDefaults(line, LINE_DEFAULTS);

// Strict, because a damaged key would otherwise read as a default and change a figure without a word.
const storedLine = v.partial(
  v.strictObject({
    name: v.string(),
    expression: v.pipe(v.string(), v.maxLength(MAX_EXPRESSION)),
    checked: v.boolean(),
    repeatEnabled: v.boolean(),
    repeatCount: whole(REPEAT_RANGE),
    repeatPeriod: v.picklist(PERIODS),
    repeatStart: v.pipe(v.string(), v.check(isDay)),
    splitEnabled: v.boolean(),
    splitPeople: whole(SPLIT_RANGE),
    splitLabels: v.array(v.string()),
  }),
);

export const CALCULATION_FORMAT: Format<Calculation> = {
  migrations: [],
  schema: v.pipe(
    v.strictObject({
      id: v.string(),
      name: v.string(),
      createdAt: moment,
      updatedAt: moment,
      currencyCode: v.optional(currency),
      unit: v.optional(v.string()),
      progressMode: v.optional(v.picklist(PROGRESS_MODES)),
      lineSort: v.optional(v.picklist(LINE_SORTS)),
      lines: v.array(storedLine),
    }),
    v.transform((stored) => ({
      ...CALCULATION_DEFAULTS,
      ...stored,
      lines: stored.lines.map((line, position) => newLine(String(position), line)),
    })),
  ),
  compact: ({ id, name, createdAt, updatedAt, lines, ...options }) => ({
    id,
    name,
    createdAt,
    updatedAt,
    ...withoutDefaults(options, CALCULATION_DEFAULTS),
    lines: lines.map(compactLine),
  }),
};

export const SETTINGS_FORMAT: Format<Settings> = {
  migrations: [],
  schema: v.object({
    themeId: v.picklist(THEME_IDS),
    language: v.picklist(['system', ...LANGUAGES]),
    defaultCurrency: v.nullable(currency),
    progressMode: v.picklist(PROGRESS_MODES),
    librarySort: v.picklist(LIBRARY_SORTS),
  }),
};

export const ENTITLEMENT_FORMAT: Format<CachedEntitlement> = {
  migrations: [],
  schema: v.object({
    isPro: v.boolean(),
    productId: v.nullable(v.picklist(PLANS)),
    expiresAt: v.nullable(moment),
    lastCheckedAt: v.nullable(moment),
  }),
};
