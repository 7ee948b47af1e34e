import { act, fireEvent, screen } from '@testing-library/react-native';

/**
 * Makes `server` reachable and presses "Sync now" in the same task, before an automatic retry can
 * send the items.
 * @param {{ isOffline: boolean }} server
 */
export const pressSyncNow = async (server) => {
  const button = await screen.findByRole('button', { name: 'Sync now', disabled: false });
  await act(async () => {
    Object.assign(server, { isOffline: false });
    fireEvent.press(button);
  });
};
