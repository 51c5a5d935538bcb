import { act, fireEvent, screen } from '@testing-library/react-native';

/** Runs `action` and the renders that it causes. */
export function runUserAction(action) {
  return act(async () => action());
}

export async function pressControl(role, name) {
  const control = await screen.findByRole(role, { name, disabled: false });
  await runUserAction(() => fireEvent.press(control));
}

export function pressButton(name) {
  return pressControl('button', name);
}

export async function fillField(label, text) {
  const field = await screen.findByLabelText(label);
  await runUserAction(() => fireEvent.changeText(field, text));
}

export async function setSwitch(name, value) {
  const control = await screen.findByRole('switch', { name, checked: !value });
  await runUserAction(() => fireEvent.press(control));
}

/** Opens the `DateRow` or `TimeRow` with `label` and picks `value`, such as "2027-01-14" or "10:30". */
export async function pickDateOrTime(label, value) {
  await pressButton(new RegExp(`^${label},`));
  await fillField(/^Choose (date|time)$/, value);
}
