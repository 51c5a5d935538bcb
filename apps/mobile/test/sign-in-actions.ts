import { fillField, pressButton } from './user-actions';

export async function submitSignIn({ email, password }) {
  await fillField('Email', email);
  await fillField('Password', password);
  await pressButton('Sign in');
}
