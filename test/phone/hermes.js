// Takes away what Node has and Hermes lacks, so that code which leans on it fails here as it would on a phone.
for (const name of [
  'PluralRules',
  'DisplayNames',
  'RelativeTimeFormat',
  'ListFormat',
  'Segmenter',
  'Locale',
  'supportedValuesOf',
]) {
  delete Intl[name];
}
for (const name of ['toSorted', 'toSpliced', 'toReversed']) delete Array.prototype[name];
delete globalThis.crypto;

const ExactNumberFormat = Intl.NumberFormat;
Intl.NumberFormat = function NumberFormat(locale, options) {
  const exact = new ExactNumberFormat(locale, {
    ...options,
    signDisplay: undefined,
    numberingSystem: undefined,
  });
  return { format: (value) => exact.format(Number(value)), resolvedOptions: () => exact.resolvedOptions() };
};
