import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/card';
import { ListRow } from '../../components/list-row';
import { OptionCard } from '../../components/option-card';
import { Sheet } from '../../components/sheet';
import { formatDate } from '../../model/date-formats';
import { parseDate } from '../../model/input-parsers';
import { TAX_CLASSIFICATIONS } from '../../model/my-details';
import { DetailField } from './detail-field';

export function TaxClassificationField() {
  const { t } = useTranslation();
  const { field } = useController({ name: 'taxClassification' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = t('details.labels.taxClassification');
  const getOptionLabel = classification =>
    t(`details.taxClassifications.${classification || 'none'}`);

  function chooseClassification(classification) {
    field.onChange(classification);
    setIsSheetOpen(false);
  }

  return (
    <Card>
      <ListRow
        label={title}
        description={getOptionLabel(field.value)}
        trailingIcon="chevron-down"
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} title={title}>
        {[...TAX_CLASSIFICATIONS, ''].map(classification => (
          <OptionCard
            key={classification}
            label={getOptionLabel(classification)}
            description={classification === 'individual' && t('details.individualHint')}
            isSelected={classification === field.value}
            onPress={() => chooseClassification(classification)}
          />
        ))}
      </Sheet>
    </Card>
  );
}

/** Repeats the date in words, so that a day typed before the month is noticed. */
export function BirthDateField() {
  const { t, i18n } = useTranslation();
  const isoDate = parseDate(useWatch({ name: 'birthDate' }));
  return (
    <DetailField
      name="birthDate"
      inputKind="date"
      placeholder={t('details.datePlaceholder')}
      hint={isoDate && formatDate(isoDate, 'PPP', i18n.language)}
    />
  );
}
