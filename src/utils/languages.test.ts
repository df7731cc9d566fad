import { getLanguageName, searchLanguages } from './languages';

it.each([
  ['pt-BR', 'Portuguese'],
  ['nb', 'Norwegian'],
  ['tlh', 'tlh'],
])('names the language tag %s as %s', (languageTag, expectedName) => {
  expect(getLanguageName(languageTag)).toBe(expectedName);
});

it.each(['span', ' ESPANOL '])('finds Spanish by "%s"', (query) => {
  expect(searchLanguages(query).map(({ code }) => code)).toEqual(['es']);
});
