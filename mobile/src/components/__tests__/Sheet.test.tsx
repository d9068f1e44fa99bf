import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView, TextInput } from 'react-native';
import { SheetProviders } from '../../../test/SheetProviders';
import { IsScreenFocusedContext, Sheet } from '../ui/Sheet';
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
