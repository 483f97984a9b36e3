import uniqueId from 'lodash/uniqueId';
import { createContext, useCallback, useContext, useEffect, useState } from 'react';
import { AccessibilityInfo, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../theme/theme-context';
import {
  BUTTON_HEIGHT,
  MAX_CONTENT_WIDTH,
  MIN_TOUCH_TARGET,
  SHADOWS,
  SPACING,
} from '../theme/tokens';
import { AppText } from './app-text';
import { FadeInView } from './fade-in-view';
import { Touchable } from './touchable';

const DURATION_MS = 3000;
const DURATION_WITH_ACTION_MS = 6000;
const FOOTER_CLEARANCE = BUTTON_HEIGHT + SPACING.xxl;

const ShowToastContext = createContext(null);

/** Returns showToast(message, action), where action is an optional `{ label, onPress }`. */
export function useToast() {
  return useContext(ShowToastContext);
}

export function ToastProvider({ children }) {
  const styles = useStyles();
  const [toast, setToast] = useState(null);

  const showToast = useCallback((message, action) => {
    AccessibilityInfo.announceForAccessibility(message);
    setToast({ id: uniqueId(), message, action });
  }, []);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const timer = setTimeout(
      () => setToast(null),
      toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  // A toast ends at the next touch, so that it never covers the sheet or screen that follows.
  function dismissOnTouch() {
    setToast(null);
    return false;
  }

  return (
    <ShowToastContext value={showToast}>
      <View onStartShouldSetResponderCapture={dismissOnTouch} style={styles.content}>
        {children}
      </View>
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        {toast && (
          <Toast
            key={toast.id}
            message={toast.message}
            action={toast.action}
            onDismiss={() => setToast(null)}
          />
        )}
      </KeyboardAvoidingView>
    </ShowToastContext>
  );
}

function Toast({ message, action, onDismiss }) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();

  function handleActionPress() {
    onDismiss();
    action.onPress();
  }

  return (
    <FadeInView
      style={[styles.toast, !action && styles.passive, { marginBottom: bottom + FOOTER_CLEARANCE }]}
    >
      <AppText variant="detail" color="onToast" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Touchable onPress={handleActionPress} style={styles.action}>
          <AppText variant="detail" weight="semibold" color="toastAction">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </FadeInView>
  );
}

const useStyles = createThemedStyles(colors => ({
  content: { flex: 1 },
  container: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: SPACING.lg,
    pointerEvents: 'box-none',
  },
  toast: {
    maxWidth: MAX_CONTENT_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: MIN_TOUCH_TARGET / 2,
    backgroundColor: colors.toast,
    boxShadow: SHADOWS.floating,
  },
  passive: { pointerEvents: 'none' },
  message: { flexShrink: 1, padding: SPACING.md },
  action: { minHeight: MIN_TOUCH_TARGET, justifyContent: 'center', paddingHorizontal: SPACING.md },
}));
