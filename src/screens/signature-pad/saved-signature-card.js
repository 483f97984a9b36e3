import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/icon-button';
import { Touchable } from '../../components/touchable';
import { MIN_TOUCH_TARGET, SPACING } from '../../theme/tokens';
import { PaperCard } from './paper-card';
import { SignatureImage } from './signature-image';

/** number tells the cards of one kind apart for a screen reader. onChoose is optional. */
export function SavedSignatureCard({ signature, number, onChoose, onDelete }) {
  const { t } = useTranslation();
  const name = t(`signatures.saved.name.${signature.kind}`, { number });
  const image = <SignatureImage outline={signature} color={signature.color} style={styles.image} />;
  return (
    <PaperCard style={styles.card}>
      {onChoose ? (
        <Touchable aria-label={name} onPress={() => onChoose(signature)} style={styles.body}>
          {image}
        </Touchable>
      ) : (
        <View accessible role="img" aria-label={name} style={styles.body}>
          {image}
        </View>
      )}
      <IconButton
        icon="trash-can-outline"
        color="paperInkSecondary"
        label={t('signatures.saved.delete', { name })}
        onPress={() => onDelete(signature)}
      />
    </PaperCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', borderWidth: 1, paddingRight: SPACING.xs },
  body: { flex: 1, padding: SPACING.lg, paddingLeft: MIN_TOUCH_TARGET },
  image: { height: 56 },
});
