import { en } from './locales/en';
import { fr } from './locales/fr';

function flatten(tree: object, prefix = ''): [string, string][] {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value] as [string, string]]
      : flatten(value, `${prefix}${key}.`),
  );
}

const listPlaceholders = (text: string) =>
  [...new Set(text.match(/{{\w+/g))].filter((name) => name !== '{{count').sort();
const english = new Map(flatten(en));
const french = new Map(flatten(fr));

it('has the same keys in English and French', () => {
  expect([...french.keys()].sort()).toEqual([...english.keys()].sort());
});

it('has the same placeholders in both languages', () => {
  const mismatchedKeys = [...english]
    .filter(
      ([key, text]) => String(listPlaceholders(text)) !== String(listPlaceholders(french.get(key) ?? '')),
    )
    .map(([key]) => key);

  expect(mismatchedKeys).toEqual([]);
});

it('has both plural forms of every plural key', () => {
  const pluralStems = [...english.keys()].flatMap((key) => /^(.+)_(?:one|other)$/.exec(key)?.[1] ?? []);

  expect(pluralStems.filter((stem) => !english.has(`${stem}_one`) || !english.has(`${stem}_other`))).toEqual(
    [],
  );
});

it('puts no breakable space before French double punctuation', () => {
  expect([...french].filter(([, text]) => / [:;?!»%]|« /.test(text))).toEqual([]);
});

it('uses typographic apostrophes', () => {
  expect([...english, ...french].filter(([, text]) => text.includes("'"))).toEqual([]);
});

it('treats zero as singular in French when the engine has no Intl.PluralRules', () => {
  const { PluralRules } = Intl;
  Reflect.deleteProperty(Intl, 'PluralRules');

  jest.isolateModules(() => {
    const { i18n } = require('./index');
    expect(i18n.t('exercises:library.count', { count: 0, lng: 'fr' })).toBe('0 exercice');
  });

  Object.assign(Intl, { PluralRules });
});
