import { useMemo, useState } from 'react';
import { CURRENCY_CODES, REGION_CURRENCY } from '@/constants/currencies';
import { createSearch, fold } from '@/core/search';
import { useLocale } from './useLocale';
import { useStores } from './useStores';

export type Currency = Readonly<{ code: string; name: string; symbol: string }>;

/** The currencies that match `query`: the chosen one, the device's and those in use first, then all by code. */
export function useCurrencies(query: string, chosen: string | null): readonly Currency[] {
  const { library, settings } = useStores();
  const { currencyNames, device } = useLocale();

  // Built once, so that a choice does not reorder the list under the finger.
  const [search] = useState(() => {
    const familiar = [
      chosen,
      ...device.map(({ currencyCode, regionCode }) => currencyCode ?? REGION_CURRENCY[regionCode ?? '']),
      settings.getState().defaultCurrency,
      ...library.getState().calculations.map((calculation) => calculation.currencyCode),
    ].filter((code) => typeof code === 'string');
    const currencies = [...new Set([...familiar, ...CURRENCY_CODES])].map((code) => {
      const [name, symbol] = currencyNames[code] ?? [code, code];
      return { code, name, symbol };
    });
    return createSearch(currencies, ({ code, name, symbol }) => `${code} ${symbol} ${name}`);
  });

  return useMemo(() => {
    const code = fold(query).toUpperCase();
    return [...search(query)].sort((a, b) => Number(b.code === code) - Number(a.code === code));
  }, [search, query]);
}
