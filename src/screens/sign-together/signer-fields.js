import { useController, useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/button';
import { IconButton } from '../../components/icon-button';
import { TextField } from '../../components/text-field';
import { MAX_SIGNER_NAME_LENGTH } from '../../model/signers-schema';
import { MAX_SIGNER_COUNT, MIN_SIGNER_COUNT } from '../../model/signing-session';
import { SPACING } from '../../theme/tokens';

/** A name field for each of form's `signers`, with the buttons that add and remove one. */
export function SignerFields({ form: { control, setFocus } }) {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control, name: 'signers', keyName: 'key' });
  return (
    <>
      {fields.map(({ key }, index) => (
        <View key={key} style={styles.row}>
          <SignerField
            control={control}
            index={index}
            onNext={
              index < fields.length - 1 ? () => setFocus(`signers.${index + 1}.name`) : undefined
            }
          />
          {fields.length > MIN_SIGNER_COUNT && (
            <IconButton
              icon="minus-circle-outline"
              color="danger"
              label={t('together.names.remove', { number: index + 1 })}
              onPress={() => remove(index)}
              style={styles.removeButton}
            />
          )}
        </View>
      ))}
      {fields.length < MAX_SIGNER_COUNT && (
        <Button
          variant="text"
          icon="account-plus-outline"
          label={t('together.names.add')}
          onPress={() => append({ name: '' })}
        />
      )}
    </>
  );
}

function SignerField({ control, index, onNext }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: `signers.${index}.name` });
  return (
    <TextField
      ref={field.ref}
      label={t('together.names.label', { number: index + 1 })}
      value={field.value}
      error={fieldState.error && t(fieldState.error.message)}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      onSubmitEditing={onNext}
      enterKeyHint={onNext ? 'next' : 'done'}
      submitBehavior={onNext ? 'submit' : 'blurAndSubmit'}
      autoCapitalize="words"
      autoCorrect={false}
      maxLength={MAX_SIGNER_NAME_LENGTH}
      style={styles.field}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.xs },
  field: { flex: 1 },
  removeButton: { marginTop: SPACING.xl },
});
