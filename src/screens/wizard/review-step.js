import isEmpty from 'lodash/isEmpty';
import upperFirst from 'lodash/upperFirst';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/app-text';
import { Icon } from '../../components/icon';
import { ListGroup } from '../../components/list-group';
import { SwitchRow } from '../../components/switch-row';
import { Touchable } from '../../components/touchable';
import { describeAnswers } from '../../tax-forms/describe-answers';
import { describeDetails } from '../../tax-forms/describe-details';
import { describeLocation } from '../../tax-forms/describe-location';
import { getDetailChanges } from '../../tax-forms/new-details';
import { SPACING } from '../../theme/tokens';
import { StepLayout } from './step-layout';

/** onFinish takes the changes to My details, if the user chose to save them. */
export function ReviewStep({ form, wizard, onFinish }) {
  const { t } = useTranslation();
  const [savesDetails, setSavesDetails] = useState(false);
  const detailChanges = getDetailChanges(form, wizard.questions, wizard.details);

  return (
    <StepLayout
      caption={t('wizard.lastStep')}
      title={t('wizard.reviewTitle')}
      help={t('wizard.reviewHelp')}
      nextLabel={t('wizard.finish')}
      onBack={wizard.showPreviousStep}
      onNext={() => onFinish(savesDetails ? detailChanges : undefined)}
    >
      {!isEmpty(detailChanges) && (
        <ListGroup>
          <SwitchRow
            label={t('wizard.saveDetails')}
            description={upperFirst(describeDetails(t, Object.keys(detailChanges)))}
            isOn={savesDetails}
            onChange={setSavesDetails}
          />
        </ListGroup>
      )}
      <ListGroup>
        {wizard.questions.map(question => (
          <AnswerRow
            key={question.id}
            form={form}
            question={question}
            onPress={() => wizard.reviseAnswer(question)}
          />
        ))}
      </ListGroup>
    </StepLayout>
  );
}

function AnswerRow({ form, question, onPress }) {
  const { t, i18n } = useTranslation();
  const answers = describeAnswers(form, question, i18n.language);
  const captionParts = [
    describeLocation(t, i18n.language, question),
    question.isRepeated && question.labelPrefix[i18n.language],
    question.title[i18n.language],
  ];
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <View style={styles.text}>
        <AppText variant="caption" color="textSecondary">
          {captionParts.filter(Boolean).join(' · ')}
        </AppText>
        {answers.map(({ key, label, text }) => (
          <AppText key={key} weight="medium">
            {label && <AppText color="textSecondary">{`${label}: `}</AppText>}
            {text}
          </AppText>
        ))}
        {answers.length === 0 && <AppText color="textSecondary">{t('wizard.leftEmpty')}</AppText>}
      </View>
      <Icon name="pencil-outline" size={20} color="accent" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1, gap: 2 },
});
