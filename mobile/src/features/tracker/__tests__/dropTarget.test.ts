import { findDropStage } from '../board/dropTarget';

it.each([
  [{ x: 170, y: 40 }, 'recruiter'],
  [{ x: 0, y: -30 }, 'saved'],
  [{ x: 400, y: 40 }, 'offer'],
  [{ x: 170, y: 69 }, null],
])('drops a card at %j on %s', (point, expectedStage) => {
  expect(findDropStage(point, { x: 20, y: 12, width: 360, height: 56 })).toBe(expectedStage);
});
