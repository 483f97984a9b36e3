import { View } from 'react-native';
import { createThemedStyles } from '../theme/theme-context';
import { BUTTON_HEIGHT, RADIUS, SPACING } from '../theme/tokens';
import { AppText } from './app-text';
import { Icon } from './icon';
import { Touchable } from './touchable';

const ICONS_BY_ROLE = {
  radio: { selected: 'radiobox-marked', unselected: 'radiobox-blank' },
  checkbox: { selected: 'checkbox-marked', unselected: 'checkbox-blank-outline' },
};

export function OptionCard({ label, description, isSelected, role = 'radio', ...touchableProps }) {
  const styles = useStyles();
  const icons = ICONS_BY_ROLE[role];
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      style={[styles.card, isSelected && styles.selected]}
      {...touchableProps}
    >
      <Icon
        name={isSelected ? icons.selected : icons.unselected}
        color={isSelected ? 'accent' : 'textSecondary'}
      />
      <View style={styles.text}>
        <AppText variant="heading">{label}</AppText>
        {Boolean(description) && (
          <AppText variant="caption" color="textSecondary">
            {description}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.surfaceSelected },
  text: { flex: 1, gap: 2 },
}));
