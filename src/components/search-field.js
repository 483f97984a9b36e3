import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MAX_BAR_FONT_SCALE, MIN_TOUCH_TARGET, SPACING } from '../theme/tokens';
import { Card } from './card';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { AppTextInput } from './text-field';

export function SearchField({ label, value, onChangeText, style }) {
  const { t } = useTranslation();
  return (
    <Card style={[styles.field, style]}>
      <Icon name="magnify" color="textSecondary" />
      <AppTextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        autoCorrect={false}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        enterKeyHint="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          size={20}
          color="textSecondary"
          label={t('common.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  field: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACING.md },
  input: { minHeight: MIN_TOUCH_TARGET, padding: SPACING.sm },
});
