import { BottomTabBar, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DarkTheme, NavigationContainer, getStateFromPath, useNavigationState } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { createURL } from 'expo-linking';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Grow, Icon } from '../components';
import { isShareLink } from '../device/incoming';
import useIsWide from '../hooks/useIsWide';
import OnboardingScreen from '../screens/camera/OnboardingScreen';
import { deferred, deferredPart } from '../screens/deferred';
import { LibraryScreen } from '../screens/library';
import { getPreference, usePreference } from '../stores/preferences';
import { colors, fontFamilies } from '../theme';
import Incoming from './Incoming';
import { PAGES, TABS } from './routes';
import useSignInOnRefusal from './useSignInOnRefusal';

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();

const FIRST_SCREENS = { Library: LibraryScreen, Onboarding: OnboardingScreen };
const SCREENS = Object.fromEntries(
  [...TABS, ...PAGES].map(({ name }) => [name, FIRST_SCREENS[name] ?? deferred(`${name}Screen`)]),
);
const TransferBar = deferredPart('TransferBar');
const UpdateBar = deferredPart('UpdateBar');

const pathsOf = (routes) => Object.fromEntries(routes.map(({ name, path }) => [name, path]));

const linking = {
  prefixes: [createURL('/')],
  // The link that opens a development build names its bundler, not a page.
  filter: (url) => !url.includes('://expo-development-client') && !isShareLink(url),
  // A first run starts at onboarding, unless a link names a page.
  getStateFromPath: (path, config) =>
    getStateFromPath(/^\/?$/.test(path) && !getPreference('onboarded') ? 'start' : path, config),
  config: { initialRouteName: 'Tabs', screens: { Tabs: { screens: pathsOf(TABS) }, ...pathsOf(PAGES) } },
};

const theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.accent,
    background: colors.ground,
    card: colors.ground,
    border: colors.hairline,
  },
};

// From iOS 26 a swipe anywhere goes back, which would take the drags meant for rulers and photos.
const PAGE_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

const documentTitle = { formatter: (options) => [options?.title, 'Camera Film Recipe'].filter(Boolean).join(' · ') };

const TAB_OPTIONS = {
  headerShown: false,
  tabBarInactiveTintColor: colors.caption,
  tabBarLabelPosition: 'below-icon',
  tabBarLabelStyle: { fontFamily: fontFamilies.body, fontSize: 11, lineHeight: 15 },
};
const RAIL_OPTIONS = {
  ...TAB_OPTIONS,
  tabBarPosition: 'left',
  tabBarVariant: 'material',
  tabBarActiveBackgroundColor: colors.accentWash,
};

function Tabs() {
  useSignInOnRefusal();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const options = isWide ? RAIL_OPTIONS : { ...TAB_OPTIONS, tabBarStyle: { height: 58 + insets.bottom } };
  const page = useNavigationState(({ routes }) => routes.at(-1).name);
  const bars = (
    <>
      <TransferBar page={page} />
      <UpdateBar />
    </>
  );
  const tabBar = (props) => (
    <>
      {!isWide && bars}
      <BottomTabBar {...props} />
    </>
  );
  return (
    <Grow paddingBottom={isWide ? insets.bottom : 0}>
      <Tab.Navigator screenOptions={options} backBehavior="history" tabBar={tabBar}>
        {TABS.map(({ name, title, icon }) => (
          <Tab.Screen
            key={name}
            name={name}
            component={SCREENS[name]}
            options={{ title, tabBarIcon: ({ color }) => <Icon name={icon} color={color} /> }}
          />
        ))}
      </Tab.Navigator>
      {isWide && bars}
    </Grow>
  );
}

export default function Navigator() {
  const onboarded = usePreference('onboarded', false);
  return (
    <NavigationContainer linking={linking} theme={theme} documentTitle={documentTitle}>
      <Stack.Navigator initialRouteName={onboarded ? 'Tabs' : 'Onboarding'} screenOptions={PAGE_OPTIONS}>
        <Stack.Screen name="Tabs" component={Tabs} />
        {PAGES.map(({ name, title }) => (
          <Stack.Screen key={name} name={name} component={SCREENS[name]} options={{ title }} />
        ))}
      </Stack.Navigator>
      <Incoming />
    </NavigationContainer>
  );
}
