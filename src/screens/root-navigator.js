import { createStackNavigator } from '@react-navigation/stack';
import { useReducedMotion } from 'react-native-reanimated';
import { useSelector } from 'react-redux';
import { selectIsGuestSigning } from '../state/signing-session';
import { createThemedStyles } from '../theme/theme-context';
import { SCREENS } from './routes';
import { StartupGate } from './startup/startup-gate';
import { useIncomingFiles } from './startup/use-incoming-files';

const Stack = createStackNavigator();

export function RootNavigator() {
  return (
    <StartupGate>
      <ScreenStack />
      <IncomingFileListener />
    </StartupGate>
  );
}

// A component of its own, so that a dialog's opening does not render the navigator again.
function IncomingFileListener() {
  useIncomingFiles();
  return null;
}

function ScreenStack() {
  const styles = useStyles();
  const isGuestSigning = useSelector(selectIsGuestSigning);
  const animation = useReducedMotion() ? 'none' : undefined;
  return (
    <Stack.Navigator
      initialRouteName={isGuestSigning ? 'GuestSigning' : 'Home'}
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
