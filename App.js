import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {
  AppShell,
  SCREEN_OPTIONS,
  ScreenBoundary,
  ScreenFrame,
  TabBar,
} from './src/features/shell';
import {useSettings} from './src/store/settingsStore';

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();

// A screen's code is evaluated when it first opens, not at launch.
const TABS = {
  Stage: () => require('./src/features/stage').StageScreen,
  Library: () => require('./src/features/library').LibraryScreen,
  Favourites: () => require('./src/features/favourites').FavouritesScreen,
  Settings: () => require('./src/features/settings').SettingsScreen,
};
const MAIN_ROUTES = {
  Tabs: () => Tabs,
  Note: () => require('./src/features/note').NoteScreen,
  Practice: () => require('./src/features/practice').PracticeScreen,
  Share: () => require('./src/features/share').ShareScreen,
  Pro: () => require('./src/features/pro').ProScreen,
};
const FIRST_LAUNCH_ROUTES = {
  Onboarding: () => require('./src/features/onboarding').OnboardingScreen,
};

const NAVIGATOR_PROPS = {
  screenOptions: SCREEN_OPTIONS,
  screenLayout: ({children}) => (
    <ScreenFrame>
      <ScreenBoundary>{children}</ScreenBoundary>
    </ScreenFrame>
  ),
};

const screensOf = (Navigator, routes) =>
  Object.entries(routes).map(([name, getComponent]) => (
    <Navigator.Screen key={name} name={name} getComponent={getComponent} />
  ));

const renderTabBar = props => <TabBar {...props} />;

const Tabs = () => (
  <Tab.Navigator tabBar={renderTabBar} {...NAVIGATOR_PROPS}>
    {screensOf(Tab, TABS)}
  </Tab.Navigator>
);

const App = () => {
  const onboarded = useSettings(state => state.onboarded);
  return (
    <AppShell>
      <Stack.Navigator {...NAVIGATOR_PROPS}>
        {screensOf(Stack, onboarded ? MAIN_ROUTES : FIRST_LAUNCH_ROUTES)}
      </Stack.Navigator>
    </AppShell>
  );
};

export default App;
