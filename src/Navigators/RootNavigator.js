import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useState} from 'react';
import {NotificationPressHandler} from '../Components/Notifications/NotificationPressHandler';
import {useAdapters} from '../Hooks/useAdapters';
import {useTheme} from '../Hooks/useTheme';
import {ROUTES} from '../Services/routeNames';
import {LinkHandler} from './LinkHandler';
import {FULL_SCREENS} from './screens';
import {TabNavigator} from './TabNavigator';
import {useMotionOptions} from './useMotionOptions';

const Stack = createNativeStackNavigator();

export function RootNavigator() {
  const {colors, isDark} = useTheme();
  const {splashScreen} = useAdapters();
  const motionOptions = useMotionOptions();
  const [isReady, setIsReady] = useState(false);
  const baseTheme = isDark ? DarkTheme : DefaultTheme;

  function handleReady() {
    setIsReady(true);
    splashScreen.hide();
  }

  return (
    <NavigationContainer
      theme={{
        ...baseTheme,
        colors: {...baseTheme.colors, background: colors.background},
      }}
      onReady={handleReady}>
      <Stack.Navigator screenOptions={{headerShown: false}}>
        <Stack.Screen name={ROUTES.TABS} component={TabNavigator} />
        {FULL_SCREENS.map(screen => (
          <Stack.Screen
            key={screen.name}
            {...screen}
            options={{...screen.options, ...motionOptions}}
          />
        ))}
      </Stack.Navigator>
      {isReady && <LinkHandler />}
      {isReady && <NotificationPressHandler />}
    </NavigationContainer>
  );
}
