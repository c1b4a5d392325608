import { fireEvent, screen } from '@testing-library/react-native';

/** Waits for the button named `name`, then presses it. */
export async function pressButton(name) {
  await fireEvent.press(await screen.findByRole('button', { name }));
}

/** Waits for the field labelled `label`, then replaces its text. */
export async function fillField(label, text) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

export function findHeading(name) {
  return screen.findByRole('heading', { name });
}

/** Waits for the tab or segment named `name`, then presses it. */
export async function openTab(name) {
  await fireEvent.press(await screen.findByRole('tab', { name }));
}
