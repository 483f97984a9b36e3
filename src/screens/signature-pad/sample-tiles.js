import { View } from 'react-native';
import { AppText } from '../../components/app-text';
import { ProBadge } from '../../components/badge';
import { Touchable } from '../../components/touchable';
import { createThemedStyles } from '../../theme/theme-context';
import { MAX_BAR_FONT_SCALE, RADIUS, SPACING } from '../../theme/tokens';
import { SignatureImage } from './signature-image';

/**
 * A choice between handwriting samples. options is a list of
 * `{ id, label, outline, caption?, hasProBadge? }`.
 */
export function SampleTiles({ label, options, selectedId, color, minTileWidth, onSelect }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {options.map(option => (
        <Touchable
          key={option.id}
          role="radio"
          aria-label={option.label}
          aria-checked={option.id === selectedId}
          onPress={() => onSelect(option.id)}
          style={[
            styles.tile,
            { flexBasis: minTileWidth },
            option.id === selectedId && styles.selected,
          ]}
        >
          <SignatureImage outline={option.outline} color={color} style={styles.sample} />
          {option.caption && (
            <AppText
              variant="label"
              color="paperInk"
              align="center"
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {option.caption}
            </AppText>
          )}
          {option.hasProBadge && <ProBadge style={styles.badge} />}
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    gap: 2,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
    borderWidth: 2,
    borderColor: colors.paper,
    backgroundColor: colors.paper,
  },
  selected: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  sample: { height: 34, marginHorizontal: SPACING.sm },
  badge: { position: 'absolute', top: -7, right: 2 },
}));
