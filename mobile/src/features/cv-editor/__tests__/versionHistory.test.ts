import { buildCvVersion } from '../../../../test/fixtures/cvStudio';
import { isEditedFrom } from '../versionHistory';

it.each([
  ['fix', true],
  ['import', false],
])('treats line ids after a %s as comparable: %s', (origin, expected) => {
  const base = buildCvVersion();
  const child = buildCvVersion({ parentId: base.id, origin });

  expect(isEditedFrom([child, base], child, base.id)).toBe(expected);
});
