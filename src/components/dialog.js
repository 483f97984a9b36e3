import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../theme/theme-context';
import { RADIUS, SHADOWS, SPACING } from '../theme/tokens';
import { AppText } from './app-text';
import { CardColorContext } from './card';
import { FadeInView } from './fade-in-view';
import { useBackHandler } from './use-back-handler';

/**
 * A centered card over a backdrop. It is an ordinary view rather than a native modal, so the lock
 * screen can cover it. Screens show one through useDialogs.
 */
export function Dialog({ title, message, delayMs, onDismiss, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useBackHandler(true, onDismiss);
  return (
    <FadeInView delayMs={delayMs} style={styles.backdrop}>
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <View
          role="alertdialog"
          onAccessibilityEscape={onDismiss}
          style={[
            styles.card,
            { marginTop: insets.top + SPACING.lg, marginBottom: insets.bottom + SPACING.lg },
          ]}
        >
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}
          >
            <AppText role="heading" variant="title">
              {title}
            </AppText>
            {Boolean(message) && (
              <AppText variant="detail" color="textSecondary">
                {message}
              </AppText>
            )}
            <View style={styles.body}>
              <CardColorContext value="background">{children}</CardColorContext>
            </View>
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </FadeInView>
  );
}

const useStyles = createThemedStyles(colors => ({
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: colors.backdrop },
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xl,
  },
  card: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 400,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.floating,
  },
  content: { gap: SPACING.sm, padding: SPACING.xl },
  body: { gap: SPACING.lg, marginTop: SPACING.md },
}));
