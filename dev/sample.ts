import { newLine, type Calculation, type Line } from '@/core/model';
import { CALCULATION_KEY, createStorage, type KeyValueStore } from '@/services/storage';

const TITLES = [
  'Groceries',
  'Rent',
  'Lisbon trip',
  'Car loan',
  'Budget',
  'Party',
  'Garden',
  'Café run',
  'Savings',
];
const ITEMS = [
  'Oat milk',
  'Sourdough',
  'Olive oil',
  'Lemons',
  'Coffee',
  'Train',
  'Dinner',
  'Tickets',
  'Paint',
  'Gifts',
];
const CURRENCIES = ['USD', 'USD', 'EUR', 'GBP', null];
const HOUR_MS = 3_600_000;

/** Whole numbers below a bound, the same for the same seed (Park and Miller's generator). */
function dice(seed: number): (bound: number) => number {
  let state = (seed + 1) * 7919;
  return (bound) => (state = (state * 48271) % 2147483647) % bound;
}

/** Varied money lines: prices, quantities, sums, discounts, tips and shares. None repeats, as that is limited. */
export function sampleLines(count: number, seed: number): Line[] {
  const roll = dice(seed);
  const price = (): string => `${roll(roll(4) ? 40 : 2000)}.${roll(10)}${roll(10)}`;
  const shapes = [
    price,
    price,
    () => String(1 + roll(900)),
    () => `${2 + roll(8)}*${price()}`,
    () => `${price()}+${price()}+${price()}`,
    () => `${price()}*(1+${5 + roll(20)}%)`,
    () => `(${price()}+${price()})/${2 + roll(11)}`,
    () => `-${price()}`,
  ];
  return Array.from({ length: count }, (_, index) =>
    newLine(String(index), {
      name: ITEMS[roll(ITEMS.length)],
      expression: shapes[roll(shapes.length)](),
      checked: roll(3) === 0,
      ...(roll(10) === 0 && { splitEnabled: true, splitPeople: 2 + roll(6) }),
    }),
  );
}

export async function fillEmptyLibrary(
  keyValues: KeyValueStore,
  calculations: number,
  lines: number,
): Promise<void> {
  const storage = createStorage(keyValues, () => String(Date.now()));
  if ((await keyValues.getAllKeys()).some((key) => key.startsWith(CALCULATION_KEY))) return;
  for (let index = 0; index < calculations; index++) {
    const moment = Date.now() - index * 17 * HOUR_MS;
    const calculation: Calculation = {
      id: `sample-${index}`,
      name: `${TITLES[index % TITLES.length]} ${index + 1}`,
      currencyCode: CURRENCIES[index % CURRENCIES.length],
      unit: null,
      progressMode: 'count',
      lineSort: 'manual',
      createdAt: moment,
      updatedAt: moment,
      lines: sampleLines(lines, index),
    };
    await storage.saveCalculation(calculation);
  }
}
