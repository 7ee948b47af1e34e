import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Settings from 'lucide-react-native/icons/settings';
import { useSelector } from 'react-redux';
import SessionBanner from '../components/feedback/sessionBanner';
import TabBar from '../components/layout/tabBar';
import { ROUTES } from '../constants/routes';
import { selectIsSupervisor, selectQueueCounts } from '../redux';
import QueueScreen from '../screens/queue/queueList';
import SettingsScreen from '../screens/settings/settingsList';
import { captureTabs } from './captureRoutes';
import { reviewTabs } from './reviewRoutes';

const Tab = createBottomTabNavigator();

const useUnsentCount = () => useSelector((state) => selectQueueCounts(state).unsent);

const queueTab = {
  name: ROUTES.QUEUE,
  component: QueueScreen,
  icon: CloudUpload,
  useBadgeCount: useUnsentCount,
};
const settingsTab = { name: ROUTES.SETTINGS, component: SettingsScreen, icon: Settings };
const operatorTabs = [...captureTabs, queueTab, settingsTab];
const supervisorTabs = [...captureTabs, queueTab, ...reviewTabs, settingsTab];

const renderTabBar = (props) => (
  <>
    <SessionBanner />
    <TabBar {...props} />
  </>
);

/** The tabs that the user's role allows. */
const HomeTabs = () => {
  const tabs = useSelector(selectIsSupervisor) ? supervisorTabs : operatorTabs;
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={renderTabBar}>
      {tabs.map(({ name, component, icon, useBadgeCount }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{ icon, useBadgeCount }}
        />
      ))}
    </Tab.Navigator>
  );
};

export default HomeTabs;
