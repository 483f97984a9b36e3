import { useNavigation } from '@react-navigation/native';
import uniqBy from 'lodash/uniqBy';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Button } from '../../components/button';
import { EmptyState } from '../../components/empty-state';
import { ListGroup } from '../../components/list-group';
import { ListRow } from '../../components/list-row';
import { Sheet } from '../../components/sheet';
import { getDetailValue, maskSecret } from '../../model/detail-suggestions';
import { SECRET_DETAIL_KEYS } from '../../model/my-details';
import { selectMyDetails } from '../../state/my-details-slice';

const LISTED_KEYS = [
  'name',
  'businessName',
  'street',
  'cityStateZip',
  'fullAddress',
  'phone',
  'email',
  'ssn',
  'ein',
  'city',
  'state',
  'zip',
  'country',
  'citizenship',
  'foreignTin',
  'birthDate',
];

/** Lists the saved details. Choosing one closes the sheet and calls onChoose({ key, value }). */
export function DetailsSheet({ isOpen, onClose, onChoose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const details = useSelector(selectMyDetails);
  const entries = uniqBy(
    LISTED_KEYS.map(key => ({ key, value: getDetailValue(details, key) })),
    'value',
  ).filter(({ value }) => value !== '');

  function openMyDetails() {
    onClose();
    navigation.navigate('MyDetails');
  }

  function chooseEntry(entry) {
    onClose();
    onChoose(entry);
  }

  if (entries.length === 0) {
    return (
      <Sheet isOpen={isOpen} onClose={onClose} title={t('details.title')}>
        <EmptyState
          icon="card-account-details-outline"
          title={t('details.sheet.emptyTitle')}
          message={t('details.sheet.emptyMessage')}
        >
          <Button label={t('details.sheet.add')} onPress={openMyDetails} />
        </EmptyState>
      </Sheet>
    );
  }
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('details.title')}
      subtitle={t('details.sheet.subtitle')}
    >
      <ListGroup>
        {entries.map(({ key, value }) => (
          <ListRow
            key={key}
            label={SECRET_DETAIL_KEYS.includes(key) ? maskSecret(value) : value}
            description={t(`details.labels.${key}`)}
            trailingIcon="plus"
            onPress={() => chooseEntry({ key, value })}
          />
        ))}
      </ListGroup>
      <Button
        variant="secondary"
        icon="pencil-outline"
        label={t('details.sheet.edit')}
        onPress={openMyDetails}
      />
    </Sheet>
  );
}
