import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { AppText } from '../../components/app-text';
import { FadeInView } from '../../components/fade-in-view';
import { IconButton } from '../../components/icon-button';
import { finishEditing, selectActiveTool } from '../../state/editor-slice';
import { createThemedStyles } from '../../theme/theme-context';
import { MAX_BAR_FONT_SCALE, MIN_TOUCH_TARGET, SHADOWS, SPACING } from '../../theme/tokens';
import { OneTapFillButton } from '../tax-forms/one-tap-fill-button';
import { PageNavigator } from './page-navigator';

function ToolHint({ tool }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useDispatch();
  return (
    <FadeInView style={styles.hint}>
      <AppText
        aria-live="polite"
        variant="detail"
        color="onToast"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.hintText}
      >
        {t(`editor.toolHints.${tool}`)}
      </AppText>
      <IconButton
        icon="close"
        size={20}
        color="toastAction"
        label={t('editor.closeTool')}
        onPress={() => dispatch(finishEditing())}
      />
    </FadeInView>
  );
}

/** What floats over the bottom of the pages, bottom points above the screen's edge. */
export const FloatingControls = memo(({ bottom }) => {
  const styles = useStyles();
  const activeTool = useSelector(selectActiveTool);
  return (
    <View style={[styles.container, { bottom }]}>
      {activeTool ? (
        <ToolHint tool={activeTool} />
      ) : (
        <PageNavigator>
          <OneTapFillButton />
        </PageNavigator>
      )}
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  container: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  hint: {
    maxWidth: '100%',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    borderRadius: MIN_TOUCH_TARGET / 2,
    backgroundColor: colors.toast,
    boxShadow: SHADOWS.floating,
  },
  hintText: { flexShrink: 1, paddingVertical: SPACING.sm },
}));
