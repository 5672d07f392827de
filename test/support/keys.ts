const NAMES = {
  '.': 'decimal',
  '+': 'plus',
  '-': 'minus',
  '*': 'times',
  '/': 'divide',
  '(': 'open',
  ')': 'close',
  '%': 'percent',
  '<': 'backspace',
  C: 'clear',
  '\n': 'enter',
};

/** The test ids of the keys that type `text`. `<` is ⌫ and a line break is ↵. */
export const keyIds = (text) => [...text].map((key) => `key-${NAMES[key] ?? key}`);
