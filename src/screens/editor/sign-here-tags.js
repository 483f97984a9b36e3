import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import { PageAnchor } from '../../canvas/page-anchor';
import { AppText } from '../../components/app-text';
import { Touchable } from '../../components/touchable';
import { getCenter, getDistanceToBox } from '../../page-layout/box-geometry';
import { selectTextEditing } from '../../state/editor-inputs';
import { selectUnsignedSignatureLines } from '../../state/signature-lines';
import { createThemedStyles } from '../../theme/theme-context';
import { RADIUS, SHADOWS, SPACING } from '../../theme/tokens';

/** A text field can lie on a signature line, where a tag would hide what is being typed. */
function selectTaggedLines(state, language, focus) {
  const editing = selectTextEditing(state, language, focus);
  const isTypedOn = line =>
    line.pageId === editing?.pageId && getDistanceToBox(line.rect, getCenter(editing.box)) === 0;
  return selectUnsignedSignatureLines(state).filter(
    line => !line.isForOtherParty && !isTypedOn(line),
  );
}

/** "Sign here" on each line that waits for the user. A tap near a tag reaches its line too. */
export const SignHereTags = memo(({ focus, onSign }) => {
  const { t, i18n } = useTranslation();
  const styles = useStyles();
  const lines = useSelector(state => selectTaggedLines(state, i18n.language, focus), shallowEqual);

  return lines.map(line => (
    <PageAnchor key={line.id} pageId={line.pageId} box={line.rect} pointerEvents="box-none">
      <View style={styles.slot}>
        <Touchable onPress={() => onSign(line)} style={styles.tag}>
          <AppText variant="label" weight="bold" color="onHighlight" allowFontScaling={false}>
            {t(`editor.tags.${line.kind}`)}
          </AppText>
        </Touchable>
      </View>
    </PageAnchor>
  ));
});

const useStyles = createThemedStyles(colors => ({
  // Wider than any tag, so that the label does not wrap on a short line.
  slot: {
    position: 'absolute',
    left: SPACING.xs,
    bottom: 0,
    width: 160,
    alignItems: 'flex-start',
    pointerEvents: 'box-none',
  },
  tag: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: 1,
    borderRadius: RADIUS.small,
    backgroundColor: colors.highlight,
    boxShadow: SHADOWS.card,
  },
}));
