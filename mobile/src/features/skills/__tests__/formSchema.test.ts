import { typedFactorsSchema } from '../formSchema';

it.each([
  ['0,8', 0.8],
  [' 0.80 ', 0.8],
  [',5', 0.5],
  ['0', 0],
])('reads the premium %j as %s', (text, expectedValue) => {
  expect(typedFactorsSchema.shape.premium.parse(text)).toBe(expectedValue);
});

it.each(['80', '%80', '-0,2', '0x1', '0,5,5'])('rejects the premium %j', (text) => {
  expect(typedFactorsSchema.shape.premium.safeParse(text).success).toBe(false);
});
