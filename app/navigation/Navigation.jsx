import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { ErrorBoundary } from '../Components/Kit';
import { useApp } from '../hooks/useApp';
import { useRecordStore } from '../hooks/useRecords';
import { tabLayout } from '../platform/ui/tabLayout';
import { campaignRoutes } from '../screens/Campaigns/routes';
import { combatRoutes } from '../screens/Combat/routes';
import { editorRoutes } from '../screens/Editors/routes';
import { libraryRoutes } from '../screens/Library/routes';
import { settingsRoutes } from '../screens/Settings/routes';
import { toolRoutes } from '../screens/Tools/routes';
import { colors } from '../theme/palette';
import { keepStackOrder, recordId } from './stackRouter';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator();
const Stack = createNativeStackNavigator();

const TABS = [
  { name: 'Campaigns', icon: 'map-legend', home: 'CampaignList' },
  { name: 'Combat', icon: 'sword-cross', home: 'Fight' },
  { name: 'Library', icon: 'bookshelf', home: 'LibraryHome' },
  { name: 'Tools', icon: 'dice-d20', home: 'ToolsHome' },
  { name: 'Settings', icon: 'cog', home: 'SettingsHome' },
];

/** Any screen can open in any tab, so Back always returns to where the user was. */
const ROUTES = {
  ...campaignRoutes,
  ...combatRoutes,
  ...editorRoutes,
  ...libraryRoutes,
  ...toolRoutes,
  ...settingsRoutes,
};

const THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.night, card: colors.night } };
const NO_HEADER = { headerShown: false };
/** From iOS 26 a swipe anywhere goes back, which would take the drags of a slider or a text selection. */
const STACK_OPTIONS = { ...NO_HEADER, fullScreenGestureEnabled: false };
const NO_TITLE = { enabled: false };

/** After an import every screen starts afresh, so none shows or saves what was there before. */
function ScreenGuard({ navigation, route, children }) {
  const epoch = useRecordStore((records) => records.epoch());
  const pushed = navigation.getState().routes[0].key !== route.key;
  return (
    <ErrorBoundary key={epoch} onLeave={pushed ? navigation.goBack : undefined}>
      {children}
    </ErrorBoundary>
  );
}

/** The navigators mount while the database opens, and have nothing to show until it has. */
const WhenOpen = ({ children }) => (useApp() ? children : null);

const guardScreen = (props) => (
  <WhenOpen>
    <ScreenGuard {...props} />
  </WhenOpen>
);

function TabStack({ route }) {
  const { home } = TABS.find((tab) => tab.name === route.name);
  return (
    <Stack.Navigator
      initialRouteName={home}
      screenOptions={STACK_OPTIONS}
      screenLayout={guardScreen}
      UNSTABLE_router={keepStackOrder}
    >
      {Object.entries(ROUTES).map(([name, getComponent]) => (
        <Stack.Screen key={name} name={name} getComponent={getComponent} getId={recordId} />
      ))}
    </Stack.Navigator>
  );
}

const drawTabBar = ({ state, navigation, insets }) => (
  <WhenOpen>
    <TabBar
      tabs={TABS}
      current={state.routes[state.index].name}
      navigation={navigation}
      bottom={insets.bottom}
    />
  </WhenOpen>
);

export function Navigation() {
  return (
    <NavigationContainer theme={THEME} documentTitle={NO_TITLE}>
      <Tabs.Navigator
        screenOptions={NO_HEADER}
        screenLayout={tabLayout}
        tabBar={drawTabBar}
        backBehavior="history"
      >
        {TABS.map(({ name }) => (
          <Tabs.Screen key={name} name={name} component={TabStack} />
        ))}
      </Tabs.Navigator>
    </NavigationContainer>
  );
}
