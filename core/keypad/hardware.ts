import { readNumber, toAscii, type Marks } from '../paste/number';
import { entryOf, press, type DigitKey, type EditKey, type Entry, type Refusal } from './press';

/** A number that a hardware keyboard is typing with marks: where it starts, and the keys so far. */
export type TypedEntry = Entry & Readonly<{ typed?: Readonly<{ start: number; keys: string }> }>;

const KEYS = new Map<string, EditKey>(
  Object.entries({
    '.': 'decimal',
    ',': 'decimal',
    '٫': 'decimal',
    '+': 'plus',
    '-': 'minus',
    '*': 'times',
    x: 'times',
    X: 'times',
    '/': 'divide',
    '(': 'open',
    ')': 'close',
    '%': 'percent',
    Backspace: 'backspace',
    Delete: 'delete',
    ArrowLeft: 'left',
    ArrowRight: 'right',
    Home: 'home',
    End: 'end',
  } as const),
);

/** The keypad key for a hardware key, named as in `KeyboardEvent.key`. */
export function keyFor(name: string): EditKey | undefined {
  const plain = toAscii(name);
  return /^\d$/.test(plain) ? (plain as DigitKey) : KEYS.get(plain);
}

/** A mark at the end of a whole number may turn out to be a decimal mark or a group mark. */
function numberAtCaret({ text, caret }: Entry): TypedEntry['typed'] {
  const keys = /(?:^|[^\d.,])(\d+)$/.exec(text.slice(0, caret))?.[1];
  return keys && !/[\d.(]/.test(text.charAt(caret)) ? { start: caret - keys.length, keys } : undefined;
}

/** A hardware key press. A number with marks is read again at each key, so it means what it would if pasted. */
export function typeKey(entry: TypedEntry, name: string, marks: Marks): TypedEntry | Refusal {
  const key = keyFor(name);
  if (!key) return 'refused';
  const number = key === 'decimal' ? (entry.typed ?? numberAtCaret(entry)) : /\d/.test(key) && entry.typed;
  if (!number) return press(entry, key);
  if (key === 'decimal' && /\D$/.test(number.keys)) return 'refused';

  const keys = number.keys + toAscii(name);
  const next = entryOf(
    entry.text.slice(0, number.start) + (readNumber(keys, marks) ?? keys),
    entry.text.slice(entry.caret),
  );
  return typeof next === 'string' ? next : { ...next, typed: { start: number.start, keys } };
}

/** The text with a number that is partway through a group (`1,234,5`) taken back to its last whole one. */
export function settledText({ text, caret, typed }: TypedEntry, marks: Marks): string {
  if (!typed || readNumber(typed.keys, marks) !== null) return text;
  const canBeFinished = ['0', '00', '000'].some((rest) => readNumber(typed.keys + rest, marks) !== null);
  if (!canBeFinished) return text;
  return text.slice(0, typed.start) + typed.keys.replace(/\D\d*$|\D/g, '') + text.slice(caret);
}
