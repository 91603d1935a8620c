import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { withoutDirectionMarks } from '@yedina/contract/direction';

const asRead = { normalizer: (text) => withoutDirectionMarks(text).replace(/\s+/g, ' ').trim() };
const anyControl = /^(button|tab|radio|switch|link)$/;

/** Finds a control as a screen reader does, by its role and its label. */
export function findControl(name, state = {}) {
  return screen.findByRole(anyControl, { name, ...state });
}

export function queryControl(name) {
  return screen.queryByRole(anyControl, { name });
}

/** Taps each control in turn, waiting for it to appear and be enabled. */
export async function tap(...names) {
  for (const name of names) await fireEvent.press(await findControl(name, { disabled: false }));
}

export function findField(label) {
  return screen.findByLabelText(label);
}

export async function fill(valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel))
    await fireEvent.changeText(await findField(label), value);
}

export async function pick(label, value) {
  await fireEvent(await findField(label), 'valueChange', value);
}

/** Waits for a text to be on the screen, and fails if it never is. */
export async function expectText(text) {
  expect(await screen.findAllByText(text, asRead)).not.toHaveLength(0);
}

export function expectNoText(text) {
  return waitFor(() => expect(screen.queryAllByText(text, asRead).length).toBe(0));
}
