import { MAX_EXPRESSION } from '@/constants/limits';
import type { Amount } from '../amount';
import { evaluate } from '../expression/evaluate';
import { closeBrackets, openBrackets } from '../expression/unfinished';

export type PercentOffer = Readonly<{ adds: boolean; percent: string; text: string; value: Amount }>;

function isSum(text: string): boolean {
  const flatter = text.replace(/\([^()]*\)/g, '0');
  return flatter === text ? /[\d.%][-+]/.test(text) : isSum(flatter);
}

/** `80+15%` is 80.15, and most people mean 92. This is the rewrite that says so: `80*(1+15%)`. */
export function percentOffer(expression: string): PercentOffer | null {
  const ending = /^(.*[\d.)%])([-+])([\d.]+%)$/.exec(expression);
  if (!ending) return null;
  const [, head, sign, percent] = ending;
  const start = (openBrackets(head).at(-1) ?? -1) + 1;
  const base = head.slice(start);
  const isTypingTheRewrite = start > 0 && base === '1';
  if (isTypingTheRewrite) return null;

  const text = `${head.slice(0, start)}${isSum(base) ? `(${base})` : base}*(1${sign}${percent})`;
  const closed = closeBrackets(text);
  const value = evaluate(closed);
  if (typeof value === 'string' || closed.length > MAX_EXPRESSION) return null;
  return { adds: sign === '+', percent, text, value };
}
