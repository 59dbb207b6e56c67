import { selectLanguage } from './selectLanguage';

test.each([
  [['no'], 'nb'],
  [['nn'], 'nb'],
  [['it', 'fr', 'de'], 'fr'],
  [['ja'], 'en'],
])('the system languages %j select %s', (languageCodes, expected) => {
  expect(selectLanguage(languageCodes)).toBe(expected);
});
