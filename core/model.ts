import type { Language } from '@/constants/languages';
import type { ThemeId } from '@/constants/themes';

export const PERIODS = ['day', 'week', 'month', 'year'] as const;
export const PROGRESS_MODES = ['count', 'percent'] as const;
export const LINE_SORTS = ['manual', 'name', 'value', 'checkedLast'] as const;
export const LIBRARY_SORTS = ['dateNew', 'dateOld', 'nameAsc', 'nameDesc', 'totalHigh', 'totalLow'] as const;
export const PLANS = ['yearly', 'monthly'] as const;

export type Period = (typeof PERIODS)[number];
export type ProgressMode = (typeof PROGRESS_MODES)[number];
export type LineSort = (typeof LINE_SORTS)[number];
export type LibrarySort = (typeof LIBRARY_SORTS)[number];
export type Plan = (typeof PLANS)[number];

/** Lines and calculations are never changed in place: results are cached by their identity. */
export type Line = Readonly<{
  /** Unique within its calculation, and only in memory. */
  id: string;
  name: string;
  /** Canonical text such as `1234.5*2`, whatever the language. */
  expression: string;
  checked: boolean;
  repeatEnabled: boolean;
  repeatCount: number;
  repeatPeriod: Period;
  /** A calendar day, `yyyy-MM-dd`. */
  repeatStart: string | null;
  splitEnabled: boolean;
  splitPeople: number;
  splitLabels: readonly string[];
}>;

/** What the figures count: a currency, a unit or neither, never both. */
export type Measure = Readonly<{ currencyCode: string | null; unit: string | null }>;
export const NO_MEASURE: Measure = { currencyCode: null, unit: null };

export type Calculation = Measure &
  Readonly<{
    id: string;
    name: string;
    progressMode: ProgressMode;
    lineSort: LineSort;
    /** Milliseconds since the epoch, as are all moments in the app. */
    createdAt: number;
    updatedAt: number;
    /** In manual order, and never blank. */
    lines: readonly Line[];
  }>;

export type Settings = Readonly<{
  themeId: ThemeId;
  language: Language | 'system';
  defaultCurrency: string | null;
  progressMode: ProgressMode;
  librarySort: LibrarySort;
}>;

export type Entitlement = Readonly<{ isPro: boolean; productId: Plan | null; expiresAt: number | null }>;
export type CachedEntitlement = Entitlement & Readonly<{ lastCheckedAt: number | null }>;
export const NO_ENTITLEMENT: Entitlement = { isPro: false, productId: null, expiresAt: null };

export const LINE_DEFAULTS: Omit<Line, 'id'> = {
  name: '',
  expression: '',
  checked: false,
  repeatEnabled: false,
  repeatCount: 12,
  repeatPeriod: 'month',
  repeatStart: null,
  splitEnabled: false,
  splitPeople: 2,
  splitLabels: [],
};

export const newLine = (id: string, fields?: Partial<typeof LINE_DEFAULTS>): Line => ({
  id,
  ...LINE_DEFAULTS,
  ...fields,
});

export const isBlank = (line: Line): boolean =>
  !line.name && !line.expression && !line.repeatEnabled && !line.splitEnabled;

/** `record` with `fields` set, or `record` itself if it already has them. */
export function changed<T extends object>(record: T, fields: NoInfer<Partial<T>>): T {
  const keys = Object.keys(fields) as (keyof T)[];
  return keys.every((key) => record[key] === fields[key]) ? record : { ...record, ...fields };
}
