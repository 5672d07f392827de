import { MAX_EXPRESSION } from '@/constants/limits';
import { closeBrackets, openBrackets } from '../expression/unfinished';

/** Canonical text and the place of the caret in it. */
export type Entry = Readonly<{ text: string; caret: number }>;
export type Refusal = 'refused' | 'tooLong';

export type DigitKey = '0' | '1' | '2' | '3' | '4' | '5' | '6' | '7' | '8' | '9' | '00';
export type EditKey =
  | DigitKey
  | 'decimal'
  | 'plus'
  | 'minus'
  | 'times'
  | 'divide'
  | 'open'
  | 'close'
  | 'percent'
  | 'backspace'
  | 'delete'
  | 'left'
  | 'right'
  | 'home'
  | 'end';

/** The text on each side of the caret after a key, or null if the key has no place there. */
type Sides = readonly [before: string, after: string] | null;

const numberBefore = (before: string): string => /[\d.]*$/.exec(before)?.[0] ?? '';
const numberAfter = (after: string): string => /^[\d.]*/.exec(after)?.[0] ?? '';
const endsValue = (before: string): boolean => /[\d.)%]$/.test(before);
const startsValue = (after: string): boolean => /^[\d.(]/.test(after);

/** A number beside a bracket or a percent sign gets a visible multiplication. */
const writeNumber = (before: string, typed: string, after: string): Sides => [
  before + (/[)%]$/.test(before) ? '*' : '') + typed,
  after.startsWith('(') ? `*${after}` : after,
];

function digit(key: DigitKey, before: string, after: string): Sides {
  const written = numberBefore(before);
  if (written && written !== '0') return writeNumber(before, key, after);
  if (key[0] === '0' && /^\d/.test(after)) return null;
  return writeNumber(before.slice(0, before.length - written.length), key[0], after);
}

function decimal(before: string, after: string): Sides {
  const written = numberBefore(before);
  if ((written + numberAfter(after)).includes('.')) return null;
  return writeNumber(before, written ? '.' : '0.', after);
}

function operator(sign: string, before: string, after: string): Sides {
  const left = before.replace(/[-+*/]+$/, '');
  return endsValue(left) ? [left + sign, after] : null;
}

const postfix = (sign: string, before: string, after: string): Sides =>
  endsValue(before) ? [before + sign, startsValue(after) ? `*${after}` : after] : null;

function close(before: string, after: string): Sides {
  const firstOpen = openBrackets(before + after).at(0) ?? Infinity;
  if (firstOpen < before.length) return postfix(')', before, after);
  return after.startsWith(')') ? [`${before})`, after.slice(1)] : null;
}

function edit(key: EditKey, before: string, after: string): Sides {
  // Whole characters: text that was pasted and not understood may hold an emoji.
  const last = [...before].at(-1) ?? '';
  const next = [...after].at(0) ?? '';
  const beforeLast = before.slice(0, before.length - last.length);
  switch (key) {
    case 'decimal':
      return decimal(before, after);
    case 'plus':
      return operator('+', before, after);
    case 'times':
      return operator('*', before, after);
    case 'divide':
      return operator('/', before, after);
    case 'minus':
      return [`${before.replace(/[-+]+$/, '')}-`, after];
    case 'open':
      return [before + (endsValue(before) ? '*(' : '('), after];
    case 'close':
      return close(before, after);
    case 'percent':
      return last === '%' || next === '%' ? null : postfix('%', before, after);
    case 'backspace':
      return last ? [beforeLast, after] : null;
    case 'delete':
      return next ? [before, after.slice(next.length)] : null;
    case 'left':
      return [beforeLast, last + after];
    case 'right':
      return [before + next, after.slice(next.length)];
    case 'home':
      return ['', before + after];
    case 'end':
      return [before + after, ''];
    default:
      return digit(key, before, after);
  }
}

/** The length limit counts the closing brackets that are still to be written in. */
export function entryOf(before: string, after: string): Entry | 'tooLong' {
  const text = before + after;
  return closeBrackets(text).length > MAX_EXPRESSION ? 'tooLong' : { text, caret: before.length };
}

export function press({ text, caret }: Entry, key: EditKey): Entry | Refusal {
  const sides = edit(key, text.slice(0, caret), text.slice(caret));
  return sides ? entryOf(...sides) : 'refused';
}

/** Puts a pasted amount at the caret, unless it would run into a number that is already there. */
export function insertAmount({ text, caret }: Entry, amount: string): Entry | Refusal {
  const [before, after] = [text.slice(0, caret), text.slice(caret)];
  return endsValue(before) || startsValue(after) ? 'refused' : entryOf(before + amount, after);
}
