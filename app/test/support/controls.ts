import { screen, userEvent } from '@testing-library/react-native';

export function findByRole(role, name) {
  return screen.findByRole(role, { name, disabled: false });
}

export async function pressControl(role, name) {
  await userEvent.press(await findByRole(role, name));
}

export function pressButton(name) {
  return pressControl('button', name);
}
