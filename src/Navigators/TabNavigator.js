import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {TabBar} from '../Components/Navigation/TabBar';
import {useLocale} from '../Hooks/useLocale';
import {getTabRouteName} from '../Services/routeNames';
import {IN_TAB_SCREENS, TABS} from './screens';
import {useMotionOptions} from './useMotionOptions';

const Tab = createBottomTabNavigator();
const Stack = createNativeStackNavigator();

const renderTabBar = props => <TabBar {...props} />;

function TabStack({firstScreen}) {
  const motionOptions = useMotionOptions();

  return (
    <Stack.Navigator screenOptions={{headerShown: false, ...motionOptions}}>
      <Stack.Screen {...firstScreen} />
      {IN_TAB_SCREENS.map(screen => (
        <Stack.Screen key={screen.name} {...screen} />
      ))}
    </Stack.Navigator>
  );
}

export function TabNavigator() {
  const {t} = useLocale();

  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
      {TABS.map(({name, component, titleKey, ...tabBarOptions}) => (
        <Tab.Screen
          key={name}
          name={getTabRouteName(name)}
          options={{title: t(titleKey), ...tabBarOptions}}>
          {() => <TabStack firstScreen={{name, component}} />}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
}
