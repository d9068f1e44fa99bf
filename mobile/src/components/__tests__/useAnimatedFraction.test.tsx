import { renderHook } from '@testing-library/react-native';
import { MOTION } from '../../theme';
import { ShouldAnimateOnMountContext, useAnimatedFraction } from '../ui';

function TabProvider({ children }) {
  return <ShouldAnimateOnMountContext value={false}>{children}</ShouldAnimateOnMountContext>;
}

const finishAnimation = () => jest.advanceTimersByTimeAsync(2 * MOTION.figure.duration);

beforeEach(() => jest.useFakeTimers());

it('moves from 0 to the target on mount', async () => {
  const { result } = await renderHook(() => useAnimatedFraction(0.8));
  expect(result.current.get()).toBe(0);

  await finishAnimation();

  expect(result.current.get()).toBe(0.8);
});

describe('without a mount animation', () => {
  it('starts at the target', async () => {
    const { result } = await renderHook(useAnimatedFraction, { initialProps: 0.8, wrapper: TabProvider });

    expect(result.current.get()).toBe(0.8);
  });

  it('moves to a new target', async () => {
    const { result, rerender } = await renderHook(useAnimatedFraction, { initialProps: 0.8, wrapper: TabProvider });
    await rerender(0.9);
    expect(result.current.get()).toBe(0.8);

    await finishAnimation();

    expect(result.current.get()).toBe(0.9);
  });
});
