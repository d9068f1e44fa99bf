import { expect, it } from 'vitest';
import { createLogger } from '../logger.ts';

it('logs the type and frames of an error but not its message', () => {
  const lines = [];
  const logger = createLogger('info', { write: (line) => lines.push(line) });
  const cause = new RangeError('elif@example.com');

  logger.error({ error: new TypeError('Worked\n    at Marmara Gıda', { cause }) }, 'request failed');

  expect(JSON.parse(lines[0]).error).toMatchObject({ type: 'TypeError', cause: { type: 'RangeError' } });
  expect(lines[0]).not.toMatch(/Marmara|elif@/);
});
