import { createStackNavigator } from '@react-navigation/stack';
import { useReducedMotion } from 'react-native-reanimated';
import { createThemedStyles } from '../theme/theme-context';
import { SCREENS } from './routes';

const Stack = createStackNavigator();

export function RootNavigator() {
  const styles = useStyles();
  const animation = useReducedMotion() ? 'none' : undefined;
  return (
    <Stack.Navigator
      initialRouteName="Home"
      screenOptions={{ headerShown: false, cardStyle: styles.card, animation }}
    >
      {Object.entries(SCREENS).map(([name, component]) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: { flex: 1, backgroundColor: colors.background },
}));
