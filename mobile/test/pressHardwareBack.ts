import { act } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

/** Sends the native event of Android back. It has no listener on iOS. */
export async function pressHardwareBack(): Promise<void> {
  await act(() => DeviceEventEmitter.emit('hardwareBackPress'));
}
