import * as fc from 'fast-check';
import { CURRENCY_CODES } from '@/constants/currencies';
import { LANGUAGES } from '@/constants/languages';
import { english, german, money } from '@/test/support/lines';
import { numberText } from '@/test/support/oracle';
import { amountOf, round } from '../amount';
import { readExpression, readingContext } from '../paste/expression';
import { asShown, placesIn, placesOf } from '../rounding';
import { createFormatter } from './formatter';
import { resolveLocale } from './locale';

const REGIONAL = ['en-IN', 'en-ZA', 'es-MX', 'de-CH', 'de-AT', 'fr-CH', 'pt-PT', 'ar-EG', 'ar-MA'];

const shownAmount = fc
  .tuple(
    fc.constantFrom(...[...LANGUAGES, ...REGIONAL].map(createFormatter)),
    fc.option(fc.constantFrom(...CURRENCY_CODES)),
    fc.constantFrom('', '-'),
    numberText,
  )
  .map(([format, currency, sign, digits]) => {
    const [amount, measure] = [amountOf(sign + digits), money(currency)];
    return {
      format,
      currency,
      figure: asShown(round(amount, placesOf(measure)), measure),
      text: format.amount(amount, measure),
    };
  });

test('figures agree with the exact formatter of Node', () =>
  fc.assert(
    fc.property(shownAmount, ({ format, currency, figure, text }) => {
      const places = { minimumFractionDigits: placesIn(figure), maximumFractionDigits: placesIn(figure) };
      expect(text).toBe(
        new Intl.NumberFormat(format.locale, {
          ...places,
          ...(currency && { style: 'currency', currency }),
        }).format(figure),
      );
    }),
    { numRuns: 2000 },
  ));

test('fuzz: a figure that the app shows pastes back as itself', () =>
  fc.assert(
    fc.property(shownAmount, ({ format, currency, figure, text }) => {
      const read = readExpression(text, readingContext(format, money(currency)));
      // Austria and French Switzerland give money other marks than plain numbers, so `1.900` has two readings.
      return read === figure || (/de-AT|fr-CH/.test(format.locale) && read.endsWith('?'));
    }),
  ));

test('Indian grouping, units and retired currencies', () => {
  expect(createFormatter('en-IN').amount(amountOf(250000 * 12), money('INR'))).toBe('₹30,00,000.00');
  expect(german.amount(amountOf('-11.350'), { currencyCode: null, unit: 'kg' })).toBe('-11,35 kg');
  expect(english.amount(amountOf(5), money('HRK'))).toBe('HRK\u00A05.00');
});

test('an expression follows the locale on screen', () => {
  expect(german.expression('1234.5*2')).toBe('1.234,5 × 2');
  expect(english.expression('-5*-2-(-1000)/4%')).toBe('−5 × −2 − (−1,000) ÷ 4%');
  expect(createFormatter('ar-EG').expression('12.5*4')).toBe('١٢٫٥ × ٤');
  expect(german.expression('1.2.3')).toBe('1.2.3');
});

test.each([
  ['system', ['sv-SE', 'de-CH'], 'de-CH'],
  ['system', ['sv-SE'], 'en'],
  ['en', ['en-IN'], 'en-IN'],
  ['fr', ['en-IN'], 'fr'],
])('choosing %s on a device with %j formats as %s', (choice, tags, locale) => {
  const device = tags.map((languageTag) => ({ languageTag, regionCode: languageTag.slice(3) }));
  expect(resolveLocale(choice, device).locale).toBe(locale);
});
