import countBy from 'lodash/countBy';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { AppText } from '../../components/app-text';
import { Touchable } from '../../components/touchable';
import { listSigners } from '../../model/signing-session';
import { createThemedStyles } from '../../theme/theme-context';
import { MAX_BAR_FONT_SCALE, MIN_TOUCH_TARGET, RADIUS, SPACING } from '../../theme/tokens';

/** A row of the session's signers, each with the number of boxes that they have. */
export function SignerPicker({ draft, selectedId, onSelect }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const boxCountsBySignerId = countBy(draft.placements, 'signerId');

  function renderChip({ id, name }) {
    const count = boxCountsBySignerId[id] ?? 0;
    const isSelected = id === selectedId;
    const textProps = {
      variant: 'detail',
      color: isSelected ? 'onHighlight' : 'textPrimary',
      maxFontSizeMultiplier: MAX_BAR_FONT_SCALE,
    };
    return (
      <Touchable
        key={id}
        role="radio"
        aria-label={t('together.boxes.chip', { name, count })}
        aria-checked={isSelected}
        onPress={() => onSelect(id)}
        style={[styles.chip, isSelected && styles.selectedChip]}
      >
        <AppText weight="semibold" numberOfLines={1} style={styles.name} {...textProps}>
          {name}
        </AppText>
        <AppText {...textProps}>{count}</AppText>
      </Touchable>
    );
  }

  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('together.boxes.signers')}
      style={styles.scroller}
      contentContainerStyle={styles.row}
    >
      {listSigners(draft).map(renderChip)}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(colors => ({
  // A ScrollView grows by default, which in a wrapping footer pushes the next row off the screen.
  scroller: { flexGrow: 0 },
  row: { flexGrow: 1, alignItems: 'center', gap: SPACING.sm },
  chip: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedChip: { borderColor: colors.highlight, backgroundColor: colors.highlight },
  name: { maxWidth: 130 },
}));
