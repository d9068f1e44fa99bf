// Hermes has neither global. They are removed before the modules under test load.
Reflect.deleteProperty(Intl, 'PluralRules');
Reflect.deleteProperty(globalThis, 'crypto');

const { i18n } = jest.requireActual('../../locales');
const { generateId } = jest.requireActual('../generateId');

it('selects plural forms without Intl.PluralRules', () => {
  const texts = [0, 1, 2].map((count) => i18n.t('skills:summary.gaps', { lng: 'en', count }));

  expect(texts).toEqual(['0 gaps', '1 gap', '2 gaps']);
});

it('generates a version 4 UUID without the crypto global', () => {
  expect(generateId()).toMatch(/^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[89ab][\da-f]{3}-[\da-f]{12}$/);
});
