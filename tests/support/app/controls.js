import { fireEvent, screen } from '@testing-library/react-native';

/** Waits for the control with the accessible `name`, and presses it. */
export async function pressControl(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
}

export async function pressText(text) {
  fireEvent.press(await screen.findByText(text));
}

export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
