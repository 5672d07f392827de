import { createSearch } from './search';

const finds = (query, name) => createSearch([name], String)(query).length === 1;

test.each([
  ['rent', 'Rent 2024'],
  ['cafe', 'CAFÉ run'],
  ['izmir', 'İzmir gezisi'],
  ['isik', 'Işık'],
  ['strasse', 'Hauptstraße'],
  ['lodz', 'Łódź'],
  ['λογαριασμος', 'ΛΟΓΑΡΙΑΣΜΌΣ'],
  ['abc', 'ＡＢＣ'],
  ['ガス', 'ｶﾞｽ代'],
  ['كتب', 'كُتُب'],
  [' car  loan ', 'Car loan'],
  ["mum's", 'Mum’s gift'],
])('%s finds %s', (query, name) => expect(finds(query, name)).toBe(true));

test.each([
  ['rent', 'Dentist'],
  ['कल', 'कुल'],
  ['カ', 'ガ'],
  ['маи', 'май'],
  ['.*', 'Trip'],
  ['summer holiday in the south of france', 'Summer holiday in the south of Finland'],
])('%s does not find %s', (query, name) => expect(finds(query, name)).toBe(false));

test('hits keep their order, and an empty query keeps everything', () => {
  const search = createSearch(['Old rent', 'Food', 'Rent'], String);
  expect(search('rent')).toEqual(['Old rent', 'Rent']);
  expect(search(' ')).toHaveLength(3);
});
