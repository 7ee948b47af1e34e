import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { ROUTES } from '../constants/routes';
import { useSyncToasts } from './useSyncToasts';
import { selectLocation, selectProjects, selectUser } from '../redux';
import LocationsScreen from '../screens/auth/locations';
import ProjectsScreen from '../screens/auth/projects';
import SignInScreen from '../screens/auth/signIn';
import QueueItemScreen from '../screens/queue/queueItem';
import { useTheme } from '../themes';
import { captureScreens } from './captureRoutes';
import HomeTabs from './HomeTabs';
import { reviewScreens } from './reviewRoutes';

const Stack = createStackNavigator();

const projectsScreen = { name: ROUTES.PROJECTS, component: ProjectsScreen };
const locationsScreen = { name: ROUTES.LOCATIONS, component: LocationsScreen };

// The first screen of each stage is where it starts.
const SCREENS_BY_STAGE = {
  signedOut: [{ name: ROUTES.SIGN_IN, component: SignInScreen }],
  choosingProject: [projectsScreen, locationsScreen],
  choosingLocation: [locationsScreen],
  working: [
    { name: ROUTES.HOME, component: HomeTabs },
    { name: ROUTES.QUEUE_ITEM, component: QueueItemScreen },
    projectsScreen,
    locationsScreen,
    ...captureScreens,
    ...reviewScreens,
  ],
};

// A card otherwise grows with its content, which puts the action bar off screen in a browser.
const screenOptions = { headerShown: false, cardStyle: { flex: 1 } };

const selectStage = (state) => {
  if (!selectUser(state)) return 'signedOut';
  if (selectLocation(state)) return 'working';
  return selectProjects(state).length === 1 ? 'choosingLocation' : 'choosingProject';
};

/** Shows the screens of the session's stage, and discards the history when the stage changes. */
const RootNavigator = () => {
  const { colors, isDark } = useTheme();
  const stage = useSelector(selectStage);
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [colors, isDark],
  );
  useSyncToasts();

  return (
    <NavigationContainer key={stage} theme={navigationTheme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={screenOptions}>
        {SCREENS_BY_STAGE[stage].map((screen) => (
          <Stack.Screen key={screen.name} {...screen} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
};

export default RootNavigator;
