import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionBar, ActionBarItem } from '../../components/action-bar';
import { Card } from '../../components/card';
import { OptionCard } from '../../components/option-card';
import { SPACING } from '../../theme/tokens';

/** A few of the app's controls, as a picture of the current theme. */
export function ThemeSample() {
  const { t } = useTranslation();
  return (
    <Card aria-hidden style={styles.sample}>
      <ActionBar>
        <ActionBarItem icon="format-text" label={t('editor.tools.text')} />
        <ActionBarItem icon="calendar-blank-outline" label={t('editor.tools.date')} />
        <ActionBarItem icon="check" label={t('editor.tools.check')} />
        <ActionBarItem icon="draw" label={t('editor.tools.signature')} isActive />
      </ActionBar>
      <View style={styles.body}>
        <OptionCard
          label={t('export.modes.flat.label')}
          description={t('export.modes.flat.description')}
          isSelected
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  sample: { pointerEvents: 'none' },
  body: { padding: SPACING.md },
});
