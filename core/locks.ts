/** The one place that decides what needs Sumtick Pro. */
import { FREE_REPEAT_LINES } from '@/constants/limits';
import { isDark, type ThemeId } from '@/constants/themes';
import type { Calculation } from './model';

export type Wish =
  | Readonly<{ kind: 'search' }>
  | Readonly<{ kind: 'theme'; themeId: ThemeId }>
  | Readonly<{ kind: 'repeat'; library: readonly Calculation[] }>
  | Readonly<{ kind: 'duplicate'; library: readonly Calculation[]; original: Calculation }>;

const freeTwin = (id: ThemeId): ThemeId => (isDark(id) ? 'dark1' : 'light1');

const repeatLines = (calculations: readonly Calculation[]): number =>
  calculations.reduce((count, { lines }) => count + lines.filter((line) => line.repeatEnabled).length, 0);

const passesLimit = (library: readonly Calculation[], added: number): boolean =>
  added > 0 && repeatLines(library) + added > FREE_REPEAT_LINES;

export function isLocked(wish: Wish, isPro: boolean): boolean {
  if (isPro) return false;
  switch (wish.kind) {
    case 'search':
      return true;
    case 'theme':
      return wish.themeId !== freeTwin(wish.themeId);
    case 'repeat':
      return passesLimit(wish.library, 1);
    case 'duplicate':
      return passesLimit(wish.library, repeatLines([wish.original]));
  }
}

/** The choice itself is kept through a lapse, so it comes back with the subscription. */
export const usableTheme = (themeId: ThemeId, isPro: boolean): ThemeId =>
  isLocked({ kind: 'theme', themeId }, isPro) ? freeTwin(themeId) : themeId;
