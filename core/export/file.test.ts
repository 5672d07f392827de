import { parse } from 'csv-parse/sync';
import { Workbook } from 'exceljs';
import { calculationOf, english, german } from '@/test/support/lines';
import { exportFile } from './file';

const words = {
  total: 'Total',
  heading: String,
  checked: (checked) => (checked ? 'Yes' : 'No'),
  repeat: (line) => `${line.repeatCount} months`,
};
const exported = (calculation, type, format = english) =>
  exportFile(calculation, type, { words, format, now: new Date(2027, 2, 5, 23, 59).getTime() });

async function csvRows(calculation, format = english) {
  const { content } = await exported(calculation, 'csv', format);
  return parse(content, { bom: true, delimiter: format === german ? ';' : ',', record_delimiter: '\r\n' });
}

async function sheetOf(calculation) {
  const { content } = await exported(calculation, 'xlsx');
  return (await new Workbook().xlsx.load(Buffer.from(content))).worksheets[0];
}

const trip = calculationOf(
  { currencyCode: 'USD' },
  {
    name: 'Flat',
    expression: '1000/2',
    checked: true,
    repeatEnabled: true,
    repeatCount: 2,
    splitEnabled: true,
    splitPeople: 3,
  },
  { name: 'Refund', expression: '-4.5' },
  { name: 'Taxi', expression: '5/0' },
  { name: 'Tea' },
);
const withNames = (names) => calculationOf({}, ...names.map((name) => ({ name })));
const PLAIN_NAMES = ['Käse', '家賃', 'Brot; "hell"', 'a,b', 'Rent 2024', '_x0041_'];
const RISKY_NAMES = [
  '=2+2',
  '+1 guest',
  '-rent',
  '@home',
  '\tx',
  '1/2',
  '007',
  '1e5',
  'TRUE',
  'May 5',
  '12:30',
];

describe('CSV', () => {
  test('has headings, a row for each line and the exact total', async () => {
    expect((await exported(trip, 'csv')).content[0]).toBe('\uFEFF');
    expect(await csvRows(trip)).toEqual([
      ['name', 'expression', 'value', 'repeat', 'split', 'result', 'checked'],
      ['Flat', '1000÷2', '500', '2 months', '3', '333.3333333333', 'Yes'],
      ['Refund', '−4.5', '-4.5', '', '', '-4.5', 'No'],
      ['Taxi', '5÷0', '', '', '', '', 'No'],
      ['Tea', '', '', '', '', '', 'No'],
      ['Total', '', '', '', '', '328.8333333333', ''],
    ]);
  });

  test('uses a decimal comma and semicolons in German', async () => {
    const rows = await csvRows(calculationOf({}, '1234.5', '1.125'), german);
    expect(rows.slice(1).map((row) => row[5])).toEqual(['1234,5', '1,125', '1235,625']);
  });

  test('marks text that a spreadsheet would run or misread, and no other', async () => {
    const rows = await csvRows(withNames([...PLAIN_NAMES, ...RISKY_NAMES]));
    expect(rows.slice(1, -1).map((row) => row[0])).toEqual([
      ...PLAIN_NAMES,
      ...RISKY_NAMES.map((name) => `'${name}`),
    ]);
    const expressions = await csvRows(calculationOf({}, '(5)', '12.5'));
    expect([expressions[1][1], expressions[2][1]]).toEqual(["'(5)", '12.5']);
  });
});

describe('.xlsx', () => {
  test('has figures as numbers in the currency’s format', async () => {
    const sheet = await sheetOf(trip);
    expect(sheet.getRow(2).values.slice(1)).toEqual([
      'Flat',
      '1000÷2',
      500,
      '2 months',
      3,
      333.3333333333,
      'Yes',
    ]);
    expect(sheet.getCell('F4').value).toBeNull();
    expect(sheet.getCell('F6')).toMatchObject({ value: 328.8333333333, numFmt: '"$"#,##0.00' });
    expect(sheet.getColumn(2).width).toBeGreaterThan('expression'.length);
  });

  test('keeps every name as text', async () => {
    const names = [...PLAIN_NAMES, ...RISKY_NAMES];
    expect((await sheetOf(withNames(names))).getColumn(1).values.slice(2, -1)).toEqual(names);
  });

  test('writes a figure of over 15 digits as text', async () => {
    const sheet = await sheetOf(calculationOf({}, '1234567890123456789.12'));
    expect(sheet.getCell('F2').value).toBe('1234567890123456789.12');
  });
});

test.each([
  ['Rent 3/2027: flat', 'xlsx', 'Rent 3 2027 flat 2027-03-05.xlsx'],
  ['Rent 3/2027: flat', 'csv', 'Rent 3 2027 flat 2027-03-05.csv'],
  ['../家賃 #1', 'csv', '家賃 1 2027-03-05.csv'],
  ['???', 'csv', 'Sumtick 2027-03-05.csv'],
])('%s as %s is named %s', async (name, type, fileName) =>
  expect((await exported({ ...trip, name }, type)).name).toBe(fileName),
);
