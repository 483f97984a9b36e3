import { createContext, useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { createThemedStyles, useTheme } from '../theme/theme-context';
import { BUTTON_HEIGHT, RADIUS, SPACING, TEXT_VARIANTS } from '../theme/tokens';
import { AppText } from './app-text';
import { useCardColor } from './card';
import { IconButton } from './icon-button';

/** The input component of the container: a sheet needs its own to follow the keyboard. */
export const TextInputContext = createContext(TextInput);

/** A text input in the theme's font and colors, with no frame. */
export function AppTextInput({ style, ...inputProps }) {
  const { t } = useTranslation();
  const Input = useContext(TextInputContext);
  const styles = useStyles();
  const { colors, colorScheme } = useTheme();
  return (
    <Input
      // iOS number pads get a toolbar button whose default label is English.
      inputAccessoryViewButtonLabel={t(
        inputProps.enterKeyHint === 'next' ? 'common.next' : 'common.done',
      )}
      keyboardAppearance={colorScheme}
      maxFontSizeMultiplier={2}
      placeholderTextColor={colors.textSecondary}
      style={[styles.input, style]}
      {...inputProps}
    />
  );
}

/** A labelled input. error replaces hint. isSecret masks the value until the user reveals it. */
export function TextField({
  label,
  hint,
  error,
  suffix,
  isSecret = false,
  onFocus,
  onBlur,
  style,
  ...inputProps
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const backgroundColor = useCardColor();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <View style={[styles.field, style]}>
      <AppText
        aria-hidden
        variant="caption"
        weight="medium"
        color="textSecondary"
        style={styles.caption}
      >
        {label}
      </AppText>
      <View
        style={[
          styles.frame,
          { backgroundColor },
          isFocused && styles.focused,
          error && styles.invalid,
        ]}
      >
        <AppTextInput
          aria-label={label}
          accessibilityHint={error || hint || undefined}
          secureTextEntry={isSecret && !isRevealed}
          onFocus={handleFocus}
          onBlur={handleBlur}
          {...inputProps}
          // Android does not mask an input again while it capitalizes.
          {...(isSecret && { autoCapitalize: 'none' })}
        />
        {Boolean(suffix) && (
          <AppText color="textSecondary" style={styles.suffix}>
            {suffix}
          </AppText>
        )}
        {isSecret && (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(isRevealed ? 'common.hide' : 'common.show', { label })}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
      {Boolean(error || hint) && (
        <AppText
          aria-live="polite"
          variant="caption"
          color={error ? 'danger' : 'textSecondary'}
          style={styles.caption}
        >
          {error || hint}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  field: { gap: SPACING.xs },
  caption: { marginHorizontal: SPACING.xs },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: BUTTON_HEIGHT - 2,
    padding: SPACING.md,
    outlineStyle: 'solid',
    outlineWidth: 0,
    fontFamily: TEXT_VARIANTS.body.fontFamily,
    fontSize: TEXT_VARIANTS.body.fontSize,
    color: colors.textPrimary,
  },
  suffix: { marginRight: SPACING.md },
}));
