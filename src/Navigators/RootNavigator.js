import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useAdapters} from '../Hooks/useAdapters';
import {useTheme} from '../Hooks/useTheme';
import {ROUTES} from '../Services/routeNames';
import {FULL_SCREENS} from './screens';
import {TabNavigator} from './TabNavigator';

const Stack = createNativeStackNavigator();

export function RootNavigator() {
  const {colors, isDark} = useTheme();
  const {splashScreen} = useAdapters();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;

  return (
    <NavigationContainer
      theme={{
        ...baseTheme,
        colors: {...baseTheme.colors, background: colors.background},
      }}
      onReady={splashScreen.hide}>
      <Stack.Navigator screenOptions={{headerShown: false}}>
        <Stack.Screen name={ROUTES.TABS} component={TabNavigator} />
        {FULL_SCREENS.map(screen => (
          <Stack.Screen key={screen.name} {...screen} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
