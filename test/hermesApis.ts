const MISSING_APIS: [object, string[]][] = [
  [globalThis, ['structuredClone', 'TextDecoder', 'crypto']],
  [Array.prototype, ['toSorted']],
  [Object, ['groupBy']],
  [
    Intl,
    ['supportedValuesOf', 'DisplayNames', 'PluralRules', 'RelativeTimeFormat'],
  ],
  [Intl.NumberFormat.prototype, ['formatToParts']],
];

/** Makes code that would throw on a phone throw in Jest too. */
export function removeApisThatHermesLacks() {
  for (const [owner, names] of MISSING_APIS) {
    names.forEach(name => Reflect.deleteProperty(owner, name));
  }
}
