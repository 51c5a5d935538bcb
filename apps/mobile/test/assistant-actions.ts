import { fillField, pressButton } from './user-actions';

export async function sendPrompt(prompt) {
  await fillField('Ask the assistant', prompt);
  await pressButton('Send');
}
