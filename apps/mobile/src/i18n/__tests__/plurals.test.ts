import { i18n } from '../i18n';

test('plurals work without Intl.PluralRules, as on Hermes', () => {
  Object.defineProperty(Intl, 'PluralRules', { value: undefined });
  i18n.services.pluralResolver.pluralRulesCache = {};
  expect([1, 2].map((count) => i18n.t('time.daysAgo', { count }))).toEqual(['1 day ago', '2 days ago']);
});
