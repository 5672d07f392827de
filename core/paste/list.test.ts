import * as fc from 'fast-check';
import { english, german } from '@/test/support/lines';
import { readList } from './list';
import { toAscii } from './number';

const read = (text, context = english.pattern) =>
  readList(text, context).map(({ name, expression }) => [name, expression]);

test.each([
  ['12.50', '', '12.50'],
  ['-12.50', '', '-12.50'],
  ['• 12.50', '', '12.50'],
  ['100 - 20', '', '100-20'],
  ['-CHF 12.50', '', '-12.50'],
  ['1 234.50', '', '1234.50'],
  ['Rent - 900', 'Rent', '900'],
  ['Rent – 900', 'Rent', '900'],
  ['Rent -900', 'Rent', '-900'],
  ['Rent - -900', 'Rent', '-900'],
  ['Rent: 900 - 50', 'Rent', '900-50'],
  ['Rent May 900', 'Rent May', '900'],
  ['Jan: 20', 'Jan', '20'],
  ['Rent:900', 'Rent', '900'],
  ['Rent = $1,200.00', 'Rent', '1200.00'],
  ['Rent $1 200', 'Rent', '1200'],
  ['Rent 1\u00A0200', 'Rent', '1200'],
  ['Rent - 1 200', 'Rent', '1200'],
  ['Tea.....2.50', 'Tea', '2.50'],
  ['Tea...50', 'Tea', '50'],
  ['Tea .50', 'Tea', '.50'],
  ['Tea,2.50', 'Tea', '2.50'],
  ['Tea;2,50', 'Tea', '2.50'],
  ['Tea 2.50,', 'Tea', '2.50'],
  ['Tea$2.50', 'Tea', '2.50'],
  ['Hotel EUR 120', 'Hotel', '120'],
  ['HAIR GEL 4.50', 'HAIR GEL', '4.50'],
  ['Salary +2,000', 'Salary', '2000'],
  ['Fee 45.00-', 'Fee', '-45.00'],
  ['Rice 3 x 1.10', 'Rice', '3*1.10'],
  ['Lunch 12 + 5', 'Lunch', '12+5'],
  ['Tax 2 * (3 + 4)', 'Tax', '2*(3+4)'],
  ['Pizza 24/3', 'Pizza', '24/3'],
  ['Rice 3×1.10 = 3.30', 'Rice 3×1.10', '3.30'],
  ['Phone 15 $999', 'Phone 15', '999'],
  ['Phone 15   999', 'Phone 15', '999'],
  ['Room 12 45.50', 'Room 12', '45.50'],
  ['Phone X 999', 'Phone X', '999'],
  ['Milk 2% 3.49', 'Milk 2%', '3.49'],
  ['Eggs (12) 3.50', 'Eggs (12)', '3.50'],
  ['2 apples 1.20', '2 apples', '1.20'],
  ['🍋 0.80', '🍋', '0.80'],
  ['牛乳198円', '牛乳', '198'],
  ['2027-01-05 Coffee 3.50', '2027-01-05 Coffee', '3.50'],
  ['Dinner 12/03/2027 45.50', 'Dinner 12/03/2027', '45.50'],
  ['Dinner 12/03/27 145', 'Dinner 12/03/27', '145'],
  ['2027-01-05 45', '2027-01-05', '45'],
  ['Rent\t1,200.00', 'Rent', '1200.00'],
  ['Phone 15\t999', 'Phone 15', '999'],
  ['2024\t900', '2024', '900'],
  ['1/5/2027\tTaxi\t\t18\t', '1/5/2027 Taxi', '18'],
  ['18\tTaxi', 'Taxi', '18'],
  ['"Oat\nmilk ""fresh"""\t2.49', 'Oat milk "fresh"', '2.49'],
  ['•\tTea 2', 'Tea', '2'],
  ['-Oats 2.40', 'Oats', '2.40'],
  ['5k', '', '5k'],
  ['2 3', '', '2 3'],
  ['1.2.3', '', '1.2.3'],
  ['Rent 5k', 'Rent', '5k'],
  ['Rent\t5k', 'Rent', '5k'],
])('%j is %j with %j', (text, name, expression) => expect(read(text)).toEqual([[name, expression]]));

test.each([
  'Phone 15 999',
  '- 12.50',
  '- 12.50 EUR',
  '($45.00)',
  '(45.00)',
  'Fee ($45.00)',
  'Room 12 - 900',
  'Covid-19',
  'Vitamin B12',
  'Flour 500g',
  'Milk 2 L',
  'Milk x 2',
  'Milk 2%',
  'Eggs 3.50 (12)',
  'Rent 2027-01-05',
  'Rent 3/2027',
  'Dentist Jan 12',
  'Rent March 2027',
  'Party May 5, 2027',
  'Refund: - 5',
  'Dentist 12/03',
  'Dentist 12:30',
  '2027-01-05',
  'Party 24.12.',
  '2 apples',
])('%j is a name that awaits its amount', (text) => expect(read(text)).toEqual([[text, '']]));

test('a list from notes loses its bullets and empty rows', () =>
  expect(read('\uFEFF- Oats 2.40\r\n\r\n- Tea\r\n-\r\n- Rice 3×1.10\r\n')).toEqual([
    ['Oats', '2.40'],
    ['Tea', ''],
    ['Rice', '3*1.10'],
  ]));

test('numbering is dropped, and a day of the month is not', () =>
  expect(read('1. Brot 3,20\n2. Käse 1.234\n15. Mai 20', german.pattern)).toEqual([
    ['Brot', '3.20'],
    ['Käse', '1234'],
    ['15. Mai', '20'],
  ]));

test('a list’s own total is not counted again, and a code fence is dropped', () => {
  expect(read('Tea\t2\nRice\t3.50\nTotal\t5.50\n').at(-1)).toEqual(['Total 5.50', '']);
  expect(read('Tea 2\nRice 3.50\nTotal 60').at(-1)).toEqual(['Total', '60']);
  expect(read('```text\nTea 2\nRice 2\n```')).toEqual([
    ['Tea', '2'],
    ['Rice', '2'],
  ]);
});

test('a ticked box ticks its line', () =>
  expect(readList('- [x] Tea 2\n- [ ] Rice\n☑ 4', english.pattern)).toEqual([
    { name: 'Tea', expression: '2', checked: true },
    { name: 'Rice', expression: '', checked: false },
    { name: '', expression: '4', checked: true },
  ]));

test('the calculation’s own unit is understood', () =>
  expect(read('Tent 2.4 kg\nStove 350 g', { ...english.pattern, ownSign: 'kg' })).toEqual([
    ['Tent', '2.4'],
    ['Stove 350 g', ''],
  ]));

test.each([
  [`Tea 2\n\n${'n'.repeat(61)} 5`, { refusal: 'rowTooLong', row: 3, start: 'n'.repeat(24) }],
  [`${'1+'.repeat(100)}1`, { refusal: 'rowTooLong', row: 1, start: '1+'.repeat(12) }],
  ['1\n'.repeat(2001), { refusal: 'tooManyLines' }],
  ['1'.repeat(10_000_000), { refusal: 'tooLarge' }],
  [' \n\t\n', { refusal: 'nothingToPaste' }],
])('paste %# is refused whole', (text, refusal) => expect(readList(text, english.pattern)).toEqual(refusal));

test('fuzz: any text is read without losing, adding or reordering a digit', () => {
  const piece = fc.constantFrom(
    ...'0123456789..,,  \t\n--+*/x()%$€:;=\'"k−٣５\u00A0\u200F🍋',
    'Tea',
    'USD',
    '000',
    '牛乳',
    '2027',
  );
  const digitsOf = (text) => toAscii(text).replace(/\D/g, '');
  fc.assert(
    fc.property(
      fc.string({ unit: piece, maxLength: 24, size: 'max' }),
      fc.constantFrom(english, german),
      (text, { pattern }) => {
        const unnumbered = text.replace(/^[\s\u200F"]*(?=\d[\d\u200F]*[.)])/gm, '$&No ');
        const lines = readList(unnumbered, pattern);
        const kept = Array.isArray(lines) ? lines.map((line) => line.name + line.expression).join('') : '';
        // A spreadsheet's amount may stand before its name.
        const inOrder = (digits) => (text.includes('\t') ? [...digits].sort().join('') : digits);
        return inOrder(digitsOf(kept)) === inOrder(digitsOf(text));
      },
    ),
  );
});
