import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import { PageAnchor } from '../../canvas/page-anchor';
import { useMountedPageIds } from '../../canvas/viewport-context';
import { AppText } from '../../components/app-text';
import { Touchable } from '../../components/touchable';
import { selectTaggedLines } from '../../state/editor-entries';
import { createThemedStyles } from '../../theme/theme-context';
import { RADIUS, SHADOWS, SPACING } from '../../theme/tokens';

/** "Sign here" on each line that waits for the user. A tap near a tag reaches its line too. */
export const SignHereTags = memo(({ onSign }) => {
  const { t, i18n } = useTranslation();
  const styles = useStyles();
  const pageIds = useMountedPageIds();
  const lines = useSelector(
    state => selectTaggedLines(state, i18n.language, pageIds),
    shallowEqual,
  );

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
