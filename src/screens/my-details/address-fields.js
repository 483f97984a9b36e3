import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isUnitedStates } from '../../model/my-details';
import { SPACING } from '../../theme/tokens';
import { DetailField } from './detail-field';

const COUNTRY_DEPENDENT_NAMES = ['state', 'zip', 'phone'];

export function AddressFields() {
  const { t } = useTranslation();
  const isUsAddress = isUnitedStates(useWatch({ name: 'country' }));
  return (
    <>
      <DetailField
        name="country"
        nextName="address1"
        dependentNames={COUNTRY_DEPENDENT_NAMES}
        placeholder={t('details.unitedStates')}
      />
      <DetailField name="address1" nextName="address2" />
      <DetailField name="address2" nextName="city" />
      <DetailField name="city" nextName="state" />
      <View style={styles.row}>
        <DetailField
          name="state"
          nextName="zip"
          label={t(isUsAddress ? 'details.labels.state' : 'details.labels.province')}
          style={styles.cell}
        />
        <DetailField
          name="zip"
          inputKind={isUsAddress ? 'zip' : 'postalCode'}
          label={t(isUsAddress ? 'details.labels.zip' : 'details.labels.postalCode')}
          style={styles.cell}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  cell: { flex: 1 },
});
