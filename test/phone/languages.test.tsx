import plurals from 'cldr-core/supplemental/plurals.json';
import { CURRENCY_CODES } from '@/constants/currencies';
import { LANGUAGES } from '@/constants/languages';
import { createLocaleStore } from '@/stores/locale';

async function speaking(language) {
  const locale = createLocaleStore(() => []);
  await locale.switchTo(language);
  const sections = Object.entries(locale.translator.getResourceBundle(language, 'translation'));
  const words = sections.flatMap(([section, texts]) =>
    Object.entries(texts).map(([key, text]) => [`${section}.${key}`, text]),
  );
  return { ...locale.getState(), t: locale.translator.t, words: Object.fromEntries(words) };
}

const placeholders = (text) => (text.match(/\{\{.*?\}\}/g) ?? []).sort();

test.each(LANGUAGES)('%s has every key, placeholder, plural form and currency', async (language) => {
  const { words: english } = await speaking('en');
  const { words, currencyNames } = await speaking(language);
  const forms = Object.keys(plurals.supplemental['plurals-type-cardinal'][language]).map((rule) =>
    rule.split('-').at(-1),
  );

  const expected = {};
  for (const [key, text] of Object.entries(english)) {
    const [base, isPlural] = key.split('_');
    // Arabic says "one day" and "two days" without a figure.
    const spelledOut = (form) =>
      language === 'ar' && ['one', 'two'].includes(form) && !words[`${base}_${form}`].includes('{{');
    if (isPlural)
      for (const form of forms) expected[`${base}_${form}`] = spelledOut(form) ? [] : placeholders(text);
    else expected[key] = placeholders(text);
  }
  expect(
    Object.fromEntries(Object.entries(words).map(([key, text]) => [key, text && placeholders(text)])),
  ).toEqual(expected);

  const leftInEnglish = Object.keys(words).filter(
    (key) => words[key] === english[key] && /[a-z]+ [a-z]{2,} /.test(words[key]),
  );
  if (language !== 'en') expect(leftInEnglish).toEqual([]);
  expect(CURRENCY_CODES.filter((code) => !currencyNames[code]?.every(Boolean))).toEqual([]);
});

test.each([
  ['ru', [1, 2, 5, 21], ['1 месяц', '2 месяца', '5 месяцев', '21 месяц']],
  ['pl', [1, 12, 22], ['1 miesiąc', '12 miesięcy', '22 miesiące']],
  ['ar', [1, 2], ['شهر واحد', 'شهران']],
  ['de', [1, 1200], ['1 Monat', '1.200 Monate']],
])('%s picks its plural forms without a built-in Intl.PluralRules', async (language, counts, texts) => {
  const { t } = await speaking(language);
  expect(counts.map((count) => t('duration.month', { count }))).toEqual(texts);
});
