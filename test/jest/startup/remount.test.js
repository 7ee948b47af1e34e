import { act, render, screen } from '@testing-library/react-native';
import App from '../../../App';
import { generateUnitId, refreshConfiguration } from '../../../src/redux';
import { unitTypes } from '../../fakes/api';
import { getStore, renderSignedInApp, restartApp } from '../renderApp';

// Android does this when it recreates the activity: the JavaScript runtime and its requests remain.
const remountApp = async () => {
  const { services } = screen.UNSAFE_getByType(App).props;
  screen.unmount();
  render(<App services={services} />);
  await screen.findByLabelText('Unit ID');
};

const generateId = () => act(() => getStore().dispatch(generateUnitId(unitTypes.truckload.id)));

test('a response from before a remount does not reset the unit ID counter', async () => {
  const app = await renderSignedInApp({ isOnline: false });
  let releaseResponse;
  const responseReleased = new Promise((resolve) => {
    releaseResponse = resolve;
  });
  Object.assign(app.server, { isOffline: false, beforeResponse: () => responseReleased });
  const refresh = app.store.dispatch(refreshConfiguration());

  await remountApp();
  const firstId = await generateId();
  releaseResponse();
  await act(() => refresh);
  await restartApp(app);

  expect(await generateId()).not.toBe(firstId);
});
