import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch } from 'react-redux';
import { useStableCallback } from '../../canvas/use-stable-callback';
import { AppText } from '../../components/app-text';
import { IconButton } from '../../components/icon-button';
import { Touchable } from '../../components/touchable';
import { placementSelected } from '../../state/editor-slice';
import { createThemedStyles } from '../../theme/theme-context';
import { MAX_BAR_FONT_SCALE, MIN_TOUCH_TARGET, SPACING } from '../../theme/tokens';
import { describeTextProblem } from './describe-text-problem';
import { SuggestionRow } from './suggestion-row';
import { useInputLabel, useInputNavigation } from './use-input-navigation';
import { useIsKeyboardVisible } from './use-is-keyboard-visible';
import { useIsShortWindow } from './use-is-short-window';
import { useTextEditing, useTextEntry } from './use-text-editing';

function BarText(textProps) {
  return <AppText numberOfLines={1} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} {...textProps} />;
}

const FieldNavigation = memo(({ input }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useDispatch();
  const label = useInputLabel(input);
  const { position, hasPrevious, hasNext, focusPrevious, focusNext } = useInputNavigation(input);
  return (
    <>
      <IconButton
        icon="chevron-up"
        size={30}
        label={t('editor.previousField')}
        isDisabled={!hasPrevious}
        onPress={focusPrevious}
      />
      <IconButton
        icon="chevron-down"
        size={30}
        label={t('editor.nextField')}
        isDisabled={!hasNext}
        onPress={focusNext}
      />
      <View style={styles.labels}>
        <BarText variant="detail" weight="semibold">
          {input.shortLabel ?? label}
        </BarText>
        <BarText variant="caption" color="textSecondary">
          {t('editor.fieldPosition', position)}
        </BarText>
      </View>
      {input.placementId && (
        <IconButton
          icon="vector-square-edit"
          label={t('editor.adjustField')}
          onPress={() => dispatch(placementSelected(input.placementId))}
        />
      )}
    </>
  );
});

/** Closing selects the placed text that was typed, so that it can be moved at once. */
const CloseButton = memo(({ placementId }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useDispatch();
  return (
    <Touchable
      onPress={() => dispatch(placementSelected(placementId ?? null))}
      style={styles.closeButton}
      testID="keyboard-bar-close"
    >
      <BarText variant="heading" color="accent">
        {t('common.close')}
      </BarText>
    </Touchable>
  );
});

function EditingBar({ focus, editing }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { left, right, bottom } = useSafeAreaInsets();
  const paddingBottom = useIsKeyboardVisible() ? 0 : bottom;
  const { input } = editing;
  const hasOneRow = useIsShortWindow() || !input;
  const insertText = useStableCallback(useTextEntry(focus, editing).insertText);
  const problem = describeTextProblem(t, editing);

  return (
    <View
      style={[styles.bar, { paddingLeft: left, paddingRight: right, paddingBottom }]}
      testID="keyboard-bar"
    >
      {problem && (
        <BarText
          role="alert"
          aria-live="polite"
          variant="caption"
          color="warning"
          numberOfLines={3}
          style={styles.problem}
        >
          {problem}
        </BarText>
      )}
      {!hasOneRow && <SuggestionRow input={input} onInsert={insertText} style={styles.ownRow} />}
      <View style={styles.row}>
        {input && <FieldNavigation input={input} />}
        {hasOneRow && <SuggestionRow input={input} onInsert={insertText} style={styles.inline} />}
        <CloseButton placementId={focus.placement?.id} />
      </View>
    </View>
  );
}

/** The bar above the keyboard. */
export function KeyboardBar({ focus }) {
  const editing = useTextEditing(focus);
  return editing && <EditingBar focus={focus} editing={editing} />;
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  problem: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    backgroundColor: colors.warningSurface,
  },
  row: { minHeight: 48, flexDirection: 'row', alignItems: 'center', paddingLeft: SPACING.xs },
  ownRow: { marginTop: SPACING.xs },
  inline: { flex: 2 },
  labels: { flex: 1, marginLeft: SPACING.xs },
  closeButton: {
    minHeight: MIN_TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
  },
}));
