import { mockAndroidDialogDateChange, mockAndroidDialogDismissal } from '@react-native-community/datetimepicker/jest';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { SheetProviders } from '../../../../test/SheetProviders';
import { DeviceDatePicker } from '../DatePicker';

// Jest has no native dialog modules, and the library requires them when it loads.
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () => ({}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () => ({}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker', () => ({}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker', () => ({}));

const PICKED_DATE = new Date('2027-03-15T09:00:00Z');

async function openPicker() {
  const handlers = { onConfirm: jest.fn(), onClose: jest.fn() };
  await render(
    <DeviceDatePicker isOpen title="Deadline" mode="date" value={new Date('2027-01-08T09:00:00Z')} {...handlers} />,
    { wrapper: SheetProviders },
  );
  return handlers;
}

if (Platform.OS === 'android') {
  it('confirms the date of the dialog', async () => {
    mockAndroidDialogDateChange(PICKED_DATE);

    const { onConfirm } = await openPicker();

    await waitFor(() => expect(onConfirm).toHaveBeenCalledWith(PICKED_DATE));
  });

  it('closes when the dialog is dismissed', async () => {
    mockAndroidDialogDismissal();

    const { onClose } = await openPicker();

    await waitFor(() => expect(onClose).toHaveBeenCalledTimes(1));
  });
} else {
  it('confirms the date of the wheel only on Done', async () => {
    const { onConfirm } = await openPicker();
    const doneButton = await screen.findByText('Done');
    const [wheel] = screen.container.queryAll(({ type }) => type === 'RNDateTimePicker');

    await fireEvent(wheel, 'change', { nativeEvent: { timestamp: PICKED_DATE.getTime() } });
    await fireEvent.press(doneButton);

    expect(onConfirm.mock.calls).toEqual([[PICKED_DATE]]);
  });
}
