import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {
  AppShell,
  lazyScreen,
  needingPhrase,
  SCREEN_OPTIONS,
  ScreenBoundary,
  ScreenFrame,
  TabBar,
} from './src/features/shell';
import {StageScreen} from './src/features/stage';
import {useSettings} from './src/store/settingsStore';

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();

// Only the Stage is part of the launch. The rest load once it is on show.
const Library = lazyScreen(
  'LibraryScreen',
  () => import('./src/features/listScreens'),
);
const Note = needingPhrase(
  lazyScreen('NoteScreen', () => import('./src/features/note')),
);
const Practice = needingPhrase(
  lazyScreen('PracticeScreen', () => import('./src/features/practice')),
);
const Favourites = lazyScreen(
  'FavouritesScreen',
  () => import('./src/features/listScreens'),
);
const Settings = lazyScreen(
  'SettingsScreen',
  () => import('./src/features/settings'),
);
const Pro = lazyScreen('ProScreen', () => import('./src/features/pro'));
const Share = needingPhrase(
  lazyScreen('ShareScreen', () => import('./src/features/share')),
);
const Onboarding = lazyScreen(
  'OnboardingScreen',
  () => import('./src/features/onboarding'),
);

const screenLayout = ({children}) => (
  <ScreenFrame>
    <ScreenBoundary>{children}</ScreenBoundary>
  </ScreenFrame>
);

const renderTabBar = props => <TabBar {...props} />;

const Tabs = () => (
  <Tab.Navigator
    tabBar={renderTabBar}
    screenOptions={SCREEN_OPTIONS}
    screenLayout={screenLayout}>
    <Tab.Screen name="Stage" component={StageScreen} />
    <Tab.Screen name="Library" component={Library} />
    <Tab.Screen name="Favourites" component={Favourites} />
    <Tab.Screen name="Settings" component={Settings} />
  </Tab.Navigator>
);

const App = () => {
  const onboarded = useSettings(state => state.onboarded);
  return (
    <AppShell>
      <Stack.Navigator
        screenOptions={SCREEN_OPTIONS}
        screenLayout={screenLayout}>
        {onboarded ? (
          <>
            <Stack.Screen name="Tabs" component={Tabs} />
            <Stack.Screen name="Note" component={Note} />
            <Stack.Screen name="Practice" component={Practice} />
            <Stack.Screen name="Share" component={Share} />
            <Stack.Screen name="Pro" component={Pro} />
          </>
        ) : (
          <Stack.Screen name="Onboarding" component={Onboarding} />
        )}
      </Stack.Navigator>
    </AppShell>
  );
};

export default App;
