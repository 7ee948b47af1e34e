import { useEffect, useMemo, useSyncExternalStore } from 'react';
import { StatusBar } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider, useSelector } from 'react-redux';
import ToastHost from './src/components/feedback/toast';
import { ServicesContext, useServices } from './src/context/services';
import RootNavigator from './src/navigation/RootNavigator';
import { selectLaunchStatus, selectSettings } from './src/redux';
import { getSharedStore } from './src/redux/sharedStore';
import ErrorBoundary from './src/screens/startup/errorBoundary';
import LaunchScreen from './src/screens/startup/launch';
import { ThemeProvider, useTheme } from './src/themes';
import { createTranslator, TranslationContext } from './src/translations';

const Root = () => {
  const { appState, locale } = useServices();
  // Android changes the system language without restarting the app.
  const deviceLocale = useSyncExternalStore(appState.watchForeground, locale.getLanguageTag);
  const { isDark } = useTheme();
  const launchStatus = useSelector(selectLaunchStatus);
  const { language } = useSelector(selectSettings);
  const translator = useMemo(
    () => createTranslator(deviceLocale, language),
    [deviceLocale, language],
  );

  return (
    <TranslationContext value={translator}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <ToastHost>
        <ErrorBoundary>
          {launchStatus === 'ready' ? <RootNavigator /> : <LaunchScreen status={launchStatus} />}
        </ErrorBoundary>
      </ToastHost>
    </TranslationContext>
  );
};

/**
 * The whole app, running on the device capabilities that the entry point hands in.
 * @param {{ services: import('./src/context/services').Services }} props
 */
const App = ({ services }) => {
  const { store, acquireStore } = getSharedStore(services);
  useEffect(() => acquireStore(), [acquireStore]);

  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <SafeAreaProvider>
          <ThemeProvider>
            <Root />
          </ThemeProvider>
        </SafeAreaProvider>
      </Provider>
    </ServicesContext>
  );
};

export default App;
