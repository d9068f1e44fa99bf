import { fireEvent, screen } from '@testing-library/react-native';
import type { Role } from 'react-native';

/** Waits until the control is on the screen and enabled, then presses it. */
export async function pressControl(role: Role, name: string | RegExp): Promise<void> {
  await fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

export async function fillField(label: string, text: string): Promise<void> {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}
