import { Exact, round, roundDecimal, tenTo, type Amount, type Figure } from './amount';
import type { Measure } from './model';
import { asShown, placesIn, placesOf } from './rounding';

function deal(whole: Figure, people: number, places: number): Figure[] {
  const units = new Exact(whole).times(tenTo(places));
  const each = units.divToInt(people);
  const leftOver = units.minus(each.times(people)).toNumber();
  return Array.from({ length: people }, (_, person) => {
    const share = each.plus(person < Math.abs(leftOver) ? Math.sign(leftOver) : 0);
    return roundDecimal(share.times(tenTo(-places)), places);
  });
}

/**
 * What each person pays: whole minor units that add up to the rounded whole, the first people taking what is
 * left over. Without a currency the shares are equal if they can be, and otherwise in hundredths at least.
 */
export function sharesOf(amount: Amount, people: number, measure: Measure): Figure[] {
  const whole = asShown(round(amount, placesOf(measure)), measure);
  if (measure.currencyCode) return deal(whole, people, placesIn(whole));
  const finest = deal(whole, people, placesOf(measure));
  return finest[0] === finest[people - 1] ? finest : deal(whole, people, Math.max(2, placesIn(whole)));
}
