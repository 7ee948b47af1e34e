import { PASSWORD } from '../../fakes/api';
import { pressButton, typeText } from '../renderApp';

/**
 * Fills in and submits the sign-in screen.
 * @param {{ username: string }} user
 * @param {string} [password]
 */
export const signInAs = async ({ username }, password = PASSWORD) => {
  await typeText('Username', username);
  await typeText('Password', password);
  await pressButton('Sign in');
};
