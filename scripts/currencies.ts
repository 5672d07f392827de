/**
 * Writes assets/currencies/ from the Unicode CLDR (cldr-core and cldr-numbers-full; © Unicode, Inc.,
 * Unicode License v3). Phones have no `Intl.DisplayNames`, so the names ship with the app.
 */
import { copyFileSync, readFileSync, writeFileSync } from 'node:fs';
import { LANGUAGES, type Language } from '@/constants/languages';

interface Supplement {
  fractions: Record<string, { _digits: string }>;
  region: Record<string, Record<string, { _to?: string }>[]>;
}
type Wording = Partial<Record<'displayName' | 'symbol' | 'symbol-alt-narrow' | 'symbol-alt-variant', string>>;

// Where ISO 4217 and CLDR differ, ISO is followed.
const ONLY_IN_ISO = ['SVC'];
const NOT_IN_ISO = ['CNH'];
const ISO_PLACES = { IQD: 3 };
const ISO_NAMES: Record<string, string> = { XAD: 'Arab Accounting Dinar' };

const read = <T>(file: string): T => JSON.parse(readFileSync(require.resolve(file), 'utf8'));
const write = (name: string, data: unknown): void =>
  writeFileSync(`assets/currencies/${name}.json`, `${JSON.stringify(data)}\n`);

function wordingIn(language: Language): Partial<Record<string, Wording>> {
  type File = { main: Record<string, { numbers: { currencies: Record<string, Wording> } }> };
  return read<File>(`cldr-numbers-full/main/${language}/currencies.json`).main[language].numbers.currencies;
}

const { fractions, region } = read<{ supplemental: { currencyData: Supplement } }>(
  'cldr-core/supplemental/currencyData.json',
).supplemental.currencyData;

const inUseIn = (place: string): string[] =>
  region[place].flatMap((entry) =>
    Object.keys(entry).filter((code) => !entry[code]._to && !NOT_IN_ISO.includes(code)),
  );
const codes = [...new Set([...Object.keys(region).flatMap(inUseIn), ...ONLY_IN_ISO])].sort();
const placesOf = (code: string): number => Number((fractions[code] ?? fractions.DEFAULT)._digits);

const english = wordingIn('en');
const symbols = new Set<string>();
for (const language of LANGUAGES) {
  const wording = wordingIn(language);
  const entries = codes.map((code) => {
    const {
      displayName,
      symbol,
      'symbol-alt-narrow': narrow,
      'symbol-alt-variant': variant,
    } = wording[code] ?? {};
    const signs = [symbol, narrow, variant].filter((sign): sign is string => !!sign && sign !== code);
    signs.forEach((sign) => symbols.add(sign));
    return [code, [displayName ?? english[code]?.displayName ?? ISO_NAMES[code], signs[0] ?? code]];
  });
  write(language, Object.fromEntries(entries));
}

const finer = codes.filter((code) => placesOf(code) > 2).map((code) => [code, placesOf(code)]);
write('table', {
  codes,
  withoutMinorUnit: codes.filter((code) => placesOf(code) === 0),
  finerPlaces: { ...Object.fromEntries(finer), ...ISO_PLACES },
  symbols: [...symbols].sort(),
  regions: Object.fromEntries(Object.keys(region).map((place) => [place, inUseIn(place)[0]])),
});
copyFileSync(require.resolve('cldr-core/LICENSE'), 'assets/currencies/LICENSE');
