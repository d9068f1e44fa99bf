import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { useEffect } from 'react';
import { BackHandler, Keyboard, ScrollView, TextInput } from 'react-native';
import { SheetProviders } from '../../../test/SheetProviders';
import { IsScreenFocusedContext, Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';

function NoteSheet({ isScreenFocused = true, onClose = jest.fn() }) {
  return (
    <IsScreenFocusedContext value={isScreenFocused}>
      <Sheet isOpen title="New note" onClose={onClose}>
        <TextField label="Note" />
      </Sheet>
    </IsScreenFocusedContext>
  );
}

it('closes when its screen loses focus', async () => {
  const onClose = jest.fn();
  await render(<NoteSheet onClose={onClose} />, { wrapper: SheetProviders });
  await screen.findByText('New note');

  await screen.rerender(<NoteSheet isScreenFocused={false} onClose={onClose} />);

  expect(onClose).toHaveBeenCalledTimes(1);
});

it.each([
  ['the focused input', 900, 284],
  ['the focused input and the button below it', 680, 380],
])('scrolls %s into view when the keyboard shrinks it', async (_description, contentHeight, expectedOffset) => {
  const focusedInput = { measureLayout: (_content, onMeasure) => onMeasure(20, 500, 350, 52) };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(focusedInput);
  await render(<NoteSheet />, { wrapper: SheetProviders });
  await screen.findByText('New note');
  const [scrollView] = screen.container.queryAll(({ type }) => type === 'RCTScrollView');
  await fireEvent(screen.getByLabelText('New note'), 'layout', { nativeEvent: { layout: { height: contentHeight } } });

  await fireEvent(scrollView, 'layout', { nativeEvent: { layout: { height: 300 } } });

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: expectedOffset, animated: false });
});

describe('a preloaded sheet', () => {
  const runEffect = jest.fn();

  function Advice() {
    useEffect(() => void runEffect(), []);
    return <Text>Add a number</Text>;
  }

  function AdviceSheet({ isOpen = false, isScreenFocused = true, title = 'Advice' }) {
    return (
      <IsScreenFocusedContext value={isScreenFocused}>
        <Sheet shouldPreload isOpen={isOpen} title={title} onClose={jest.fn()}>
          <Advice />
        </Sheet>
      </IsScreenFocusedContext>
    );
  }

  beforeEach(async () => {
    jest.spyOn(Keyboard, 'dismiss').mockClear();
    jest.spyOn(BackHandler, 'addEventListener').mockClear();
    jest.mocked(requestIdleCallback).mockImplementation((callback) => setTimeout(callback));
    await render(<AdviceSheet />, { wrapper: SheetProviders });
    await screen.findByText('Add a number', { includeHiddenElements: true });
  });

  it('is hidden from screen readers', () => {
    expect(screen.queryByText('Add a number')).toBeNull();
    expect(screen.queryByRole('button')).toBeNull();
  });

  it('does not mount its content again when it opens', async () => {
    runEffect.mockClear();

    await screen.rerender(<AdviceSheet isOpen />);

    expect(runEffect).not.toHaveBeenCalled();
  });

  it('does not dismiss the keyboard', () => {
    expect(Keyboard.dismiss).not.toHaveBeenCalled();
  });

  it('handles Android back only once it opens', async () => {
    expect(BackHandler.addEventListener).not.toHaveBeenCalled();

    await screen.rerender(<AdviceSheet isOpen />);

    expect(BackHandler.addEventListener).toHaveBeenCalledTimes(1);
  });

  it('shows its content as soon as it opens', async () => {
    await screen.rerender(<AdviceSheet isOpen />);

    expect(screen.getByText('Add a number')).toBeOnTheScreen();
  });

  it('opens with its latest props', async () => {
    await screen.rerender(<AdviceSheet isOpen title="Other advice" />);

    expect(screen.getByRole('heading', { name: 'Other advice' })).toBeOnTheScreen();
  });

  it('unmounts when its screen loses focus', async () => {
    await screen.rerender(<AdviceSheet isScreenFocused={false} />);

    await waitFor(() => expect(screen.queryByText('Add a number', { includeHiddenElements: true })).toBeNull());
  });
});
