import { createI18n } from '../../../src/i18n/create-i18n';
import { en } from '../../../src/i18n/en';
import { hi } from '../../../src/i18n/hi';

/** The catalogue with each message replaced by its sorted placeholders. */
function extractPlaceholders(catalogue) {
  if (typeof catalogue === 'string') return (catalogue.match(/{{.*?}}/g) ?? []).sort();
  return Object.fromEntries(
    Object.entries(catalogue).map(([key, value]) => [key, extractPlaceholders(value)]),
  );
}

test('Hindi has the keys and placeholders of English', () => {
  expect(extractPlaceholders(hi)).toEqual(extractPlaceholders(en));
});

test.each([
  [['hi-IN'], 'hi'],
  [['ta-IN', 'hi-IN', 'en-IN'], 'hi'],
  [['en-GB', 'hi'], 'en'],
  [['ta-IN'], 'en'],
  [[], 'en'],
])('the phone languages %j select %s', (languageTags, expectedLanguage) => {
  expect(createI18n(languageTags).language).toBe(expectedLanguage);
});

test.each([
  [0, 'Previous session ended unexpectedly — 0 fragments recovered'],
  [1, 'Previous session ended unexpectedly — 1 fragment recovered'],
  [2, 'Previous session ended unexpectedly — 2 fragments recovered'],
])('the recovery banner for %d reads "%s"', (count, expectedText) => {
  expect(createI18n(['en']).t('home.recovery', { count })).toBe(expectedText);
});

test('plural forms are selected on a runtime without Intl.PluralRules', () => {
  const nativePluralRules = Intl.PluralRules;
  delete Intl.PluralRules;
  try {
    jest.resetModules();
    const { t } = jest.requireActual('../../../src/i18n/create-i18n').createI18n(['hi']);
    // Hindi, unlike the fallback rule of i18next, uses the singular for zero.
    expect(t('home.recovery', { count: 0 })).toMatch(/मिला$/);
  } finally {
    Intl.PluralRules = nativePluralRules;
  }
});
