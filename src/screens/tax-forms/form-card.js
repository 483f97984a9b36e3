import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/app-text';
import { Button } from '../../components/button';
import { Card } from '../../components/card';
import { Notice } from '../../components/notice';
import { PaperImage } from '../../components/paper-image';
import { useRenderedUri } from '../../components/use-rendered-uri';
import { formatDate } from '../../model/date-formats';
import { useServices } from '../../services/services-context';
import { renderFormThumbnail } from '../../storage/tax-form-files';
import { createThemedStyles } from '../../theme/theme-context';
import { SHADOWS, SPACING } from '../../theme/tokens';
import { useFreeUseCaption } from './use-free-use-caption';

const THUMBNAIL_SIZE = { width: 51, height: 66 };

/** One form of the library. onFill and onAnswer take the chosen edition. */
export function FormCard({ form, spanishEdition, onFill, onAnswer }) {
  const { t, i18n } = useTranslation();
  const styles = useStyles();
  const wizardCaption = useFreeUseCaption({ feature: 'wizard', formId: form.id });
  const formatRevision = month => formatDate(month, t('taxForms.revisionFormat'), i18n.language);

  return (
    <Card testID={`tax-form-${form.id}`} style={styles.card}>
      <View style={styles.summary}>
        <FormThumbnail form={form} />
        <View style={styles.text}>
          <View style={styles.titleRow}>
            <AppText role="heading" variant="heading">
              {form.code}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {t('taxForms.revision', { date: formatRevision(form.revision) })}
            </AppText>
          </View>
          <AppText variant="detail" color="textSecondary">
            {t(`taxForms.descriptions.${form.code}`)}
          </AppText>
        </View>
      </View>
      {form.newerRevision && (
        <Notice
          tone="warning"
          message={t('taxForms.newerRevision', { date: formatRevision(form.newerRevision) })}
        />
      )}
      <View style={styles.actions}>
        <Button
          isCompact
          variant="secondary"
          label={t('taxForms.fillOnPage')}
          onPress={() => onFill(form)}
          style={styles.action}
        />
        {form.fieldMap && (
          <Button
            isCompact
            label={t('taxForms.answerStepByStep')}
            caption={wizardCaption}
            onPress={() => onAnswer(form)}
            style={styles.mainAction}
          />
        )}
      </View>
      {spanishEdition && (
        <Button
          isCompact
          variant="text"
          icon="translate"
          label={t('taxForms.fillSpanishEdition')}
          onPress={() => onFill(spanishEdition)}
          style={styles.edition}
        />
      )}
    </Card>
  );
}

function FormThumbnail({ form }) {
  const services = useServices();
  const isFocused = useIsFocused();
  const [isRendered, setIsRendered] = useState(false);
  // A pending render would delay the pages of the screen in front.
  const imageKey = isFocused || isRendered ? form.id : null;
  const image = useRenderedUri({ imageKey }, async signal => {
    const path = await renderFormThumbnail(services, { form, signal });
    setIsRendered(true);
    return path;
  });
  return <PaperImage {...image} {...THUMBNAIL_SIZE} style={useStyles().thumbnail} />;
}

const useStyles = createThemedStyles(colors => ({
  card: { gap: SPACING.md, padding: SPACING.md, boxShadow: SHADOWS.card },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  thumbnail: {
    overflow: 'hidden',
    borderRadius: SPACING.xs,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
  },
  text: { flex: 1, gap: 2 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  action: { flexGrow: 1, maxWidth: '100%' },
  mainAction: { flexGrow: 3, maxWidth: '100%' },
  edition: { marginVertical: -SPACING.sm },
}));
