import { memo, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { AppText } from '../../components/app-text';
import { Icon } from '../../components/icon';
import { Touchable } from '../../components/touchable';
import { maskSecret } from '../../model/detail-suggestions';
import { listSuggestions } from '../../model/input-suggestions';
import { formatTodayForInput } from '../../state/editor-input-edits';
import { selectMyDetails } from '../../state/my-details-slice';
import { createThemedStyles } from '../../theme/theme-context';
import { MAX_BAR_FONT_SCALE, MIN_TOUCH_TARGET, RADIUS, SPACING } from '../../theme/tokens';
import { DetailsSheet } from '../my-details/details-sheet';

const DETAILS_ICON = 'card-account-details-outline';

function Chip({ icon, label, isOutlined = false, onPress }) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.target}>
      <View style={[styles.chip, isOutlined && styles.outlined]}>
        {icon && <Icon name={icon} size={20} />}
        <AppText
          variant="detail"
          weight="medium"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

function getSuggestionLabel({ value, label = value, isSecret }) {
  return isSecret ? maskSecret(value) : label;
}

function getSuggestionIcon({ key }, index) {
  if (key === 'today') {
    return 'calendar-blank-outline';
  }
  return index === 0 ? DETAILS_ICON : undefined;
}

/** The saved details that suit input, best first, then the way to all of them. */
export const SuggestionRow = memo(({ input, onInsert, style }) => {
  const { t, i18n } = useTranslation();
  const styles = useStyles();
  const dispatch = useDispatch();
  const details = useSelector(selectMyDetails);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const suggestions = useMemo(() => {
    if (!input) {
      return [];
    }
    const today = dispatch(formatTodayForInput(input, i18n.language));
    return listSuggestions(input, { details, today });
  }, [dispatch, input, details, i18n.language]);

  return (
    <View style={style}>
      <ScrollView
        key={input?.id}
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.row}
      >
        {suggestions.map((suggestion, index) => (
          <Chip
            key={suggestion.key}
            icon={getSuggestionIcon(suggestion, index)}
            label={getSuggestionLabel(suggestion)}
            onPress={() => onInsert(suggestion.value)}
          />
        ))}
        <Chip
          icon={suggestions.length === 0 ? DETAILS_ICON : undefined}
          label={t('details.title')}
          isOutlined
          onPress={() => setIsSheetOpen(true)}
        />
      </ScrollView>
      <DetailsSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        onChoose={({ value }) => onInsert(value)}
      />
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  row: { gap: SPACING.sm, paddingHorizontal: SPACING.md },
  target: { minHeight: MIN_TOUCH_TARGET, justifyContent: 'center' },
  chip: {
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceSelected,
  },
  outlined: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
}));
