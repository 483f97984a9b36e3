import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../theme/theme-context';
import { MAX_CONTENT_WIDTH, SPACING } from '../theme/tokens';

/**
 * The root view of a screen. It shrinks above the keyboard, which an edge-to-edge Android window
 * does not do by itself.
 */
export function Screen({ children, style, testID }) {
  const styles = useStyles();
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, style]} testID={testID}>
      {children}
    </KeyboardAvoidingView>
  );
}

/** Returns the style of a centered column with screen margins, clear of the side and bottom insets. */
export function useContentStyle() {
  const { left, right, bottom } = useSafeAreaInsets();
  return {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH + left + right,
    alignSelf: 'center',
    paddingTop: SPACING.lg,
    paddingLeft: left + SPACING.lg,
    paddingRight: right + SPACING.lg,
    paddingBottom: Math.max(bottom, SPACING.sm) + SPACING.sm,
  };
}

export function ScreenContent({ children, contentStyle, ...scrollViewProps }) {
  const styles = useStyles();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[useContentStyle(), styles.content, contentStyle]}
      {...scrollViewProps}
    >
      {children}
    </ScrollView>
  );
}

/** Holds a screen's main actions below its scrolling content. */
export function ScreenFooter({ children }) {
  const styles = useStyles();
  return <View style={[useContentStyle(), styles.footer]}>{children}</View>;
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, gap: SPACING.md },
  footer: { paddingTop: SPACING.sm, gap: SPACING.sm },
}));
