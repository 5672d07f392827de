import { numberCells, type NumberPattern } from '../format/pattern';

/** A number or a sign as it is shown, with one cell for each canonical character, so a caret fits between any two. */
export interface Token {
  readonly start: number;
  readonly cells: readonly string[];
}

const SIGNS: Partial<Record<string, string>> = { '+': '+', '-': '−', '*': '×', '/': '÷' };
const TOKEN = /[\d.,]+|[^]/gu;
const CANONICAL_NUMBER = /^\d*\.?\d*$/;

function cellsOf(piece: string, previous: string, pattern: NumberPattern, gap: string): string[] {
  if (CANONICAL_NUMBER.test(piece)) return numberCells(piece, pattern);
  const sign = SIGNS[piece];
  if (sign) return [piece === '-' && '+-*/('.includes(previous) ? sign : gap + sign + gap];
  // Text that could not be read is shown as it came. An emoji is two characters in one cell.
  return [...piece].flatMap((char) => (char.length === 2 ? [char, ''] : [char]));
}

export const tokensOf = (text: string, pattern: NumberPattern, gap: string = ' '): Token[] =>
  [...text.matchAll(TOKEN)].map(({ 0: piece, index }) => ({
    start: index,
    cells: cellsOf(piece, text.charAt(index - 1), pattern, gap),
  }));

export const displayExpression = (text: string, pattern: NumberPattern, gap?: string): string =>
  tokensOf(text, pattern, gap)
    .flatMap((token) => token.cells)
    .join('');
