import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/app-text';
import { IconButton } from '../../components/icon-button';
import { Touchable } from '../../components/touchable';
import { MAX_BAR_FONT_SCALE, MIN_TOUCH_TARGET, SPACING } from '../../theme/tokens';
import { InkCanvas } from './ink-canvas';
import { PaperCard } from './paper-card';

export const PAD_TOOLBAR_HEIGHT = 48;

/** The card to draw on. The wide mode's button appears if onWiden is given. */
export function DrawingPad({ drawing, ink, onWiden, style }) {
  const { t } = useTranslation();
  return (
    <PaperCard style={style}>
      <PadToolbar drawing={drawing}>
        {onWiden && (
          <IconButton
            icon="phone-rotate-landscape"
            color="paperAccent"
            label={t('signatures.pad.widen')}
            onPress={onWiden}
          />
        )}
      </PadToolbar>
      <InkCanvas drawing={drawing} ink={ink} />
    </PaperCard>
  );
}

/** children lead the row. It ends with a hint while the pad is empty, and then with its actions. */
export function PadToolbar({ drawing, style, children }) {
  const { t } = useTranslation();
  return (
    <View style={[styles.toolbar, style]}>
      {children}
      <View style={styles.actions}>
        {drawing.canUndo && (
          <IconButton
            icon="undo"
            color="paperAccent"
            label={t('common.undo')}
            onPress={drawing.undoChange}
          />
        )}
        {drawing.isEmpty ? (
          <PadText color="paperInkSecondary">{t('signatures.pad.hint')}</PadText>
        ) : (
          <PadTextButton label={t('signatures.pad.clear')} onPress={drawing.clearStrokes} />
        )}
      </View>
    </View>
  );
}

export function PadTextButton({ label, onPress }) {
  return (
    <Touchable onPress={onPress} style={styles.textButton}>
      <PadText weight="semibold" color="paperAccent">
        {label}
      </PadText>
    </Touchable>
  );
}

function PadText(textProps) {
  return (
    <AppText
      variant="detail"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      style={styles.text}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  toolbar: {
    height: PAD_TOOLBAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
  },
  actions: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
  textButton: { minHeight: MIN_TOUCH_TARGET, justifyContent: 'center' },
  text: { flexShrink: 1, marginHorizontal: SPACING.md },
});
