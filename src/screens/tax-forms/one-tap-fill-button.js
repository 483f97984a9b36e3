import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { Button } from '../../components/button';
import { IconButton } from '../../components/icon-button';
import { useProGate } from '../../components/use-pro-gate';
import { selectUnfinishedFormSource } from '../../state/tax-form-selectors';
import { createThemedStyles } from '../../theme/theme-context';
import { RADIUS, SHADOWS, SPACING } from '../../theme/tokens';
import { useEnsureEditable } from '../sign-together/use-ensure-editable';
import { FillReportSheet } from './fill-report-sheet';
import { useFreeUseCaption } from './use-free-use-caption';
import { useOneTapFill } from './use-one-tap-fill';

/** The editor's floating shortcuts, shown while a guided form has a required field empty. */
export function OneTapFillButton() {
  const formSource = useSelector(selectUnfinishedFormSource);
  return formSource ? <FormShortcuts formSource={formSource} /> : null;
}

function FormShortcuts({ formSource }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const checkProGate = useProGate();
  const ensureEditable = useEnsureEditable();
  const formId = formSource.form.id;
  const caption = useFreeUseCaption({ feature: 'oneTapFill', formId });
  const { fillForm, reportSheetProps } = useOneTapFill(formSource);

  async function openWizard() {
    if (checkProGate({ feature: 'wizard', formId }) && (await ensureEditable())) {
      navigation.navigate('Wizard', { formId, sourceId: formSource.sourceId });
    }
  }

  return (
    <View style={styles.row}>
      <IconButton
        icon="format-list-checks"
        label={t('taxForms.answerStepByStep')}
        onPress={openWizard}
        style={styles.wizardButton}
      />
      <Button
        isCompact
        testID="one-tap-fill"
        icon="auto-fix"
        label={t('taxForms.oneTap.fill')}
        caption={caption}
        onPress={fillForm}
        style={styles.fillButton}
      />
      <FillReportSheet {...reportSheetProps} formId={formId} onOpenWizard={openWizard} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  wizardButton: {
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.floating,
  },
  fillButton: { flexShrink: 1, boxShadow: SHADOWS.floating },
}));
