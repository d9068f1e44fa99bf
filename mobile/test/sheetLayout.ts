import { act, fireEvent, screen } from '@testing-library/react-native';

const LAYOUT = { x: 0, y: 0, width: 390, height: 400 };
const ANIMATION_MS = 1000;

/** Sends the layout events that Jest lacks. The library neither opens nor closes a sheet before it has measured it. */
export async function sendSheetLayout(): Promise<void> {
  for (const element of screen.container.queryAll(({ props }) => Boolean(props.onLayout))) {
    await fireEvent(element, 'layout', { nativeEvent: { layout: LAYOUT } });
    if (element.props.onContentSizeChange) await fireEvent(element, 'contentSizeChange', LAYOUT.width, LAYOUT.height);
  }
  await act(() => jest.advanceTimersByTimeAsync(ANIMATION_MS));
}
