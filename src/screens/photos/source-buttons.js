import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/button';
import { useServices } from '../../services/services-context';
import { SPACING } from '../../theme/tokens';

const SOURCE_ICONS = {
  scanner: 'line-scan',
  camera: 'camera-outline',
  library: 'image-multiple-outline',
};

/** A button for each source of pages that this phone has, the best one first. */
export function SourceButtons({ onChoose }) {
  const { t } = useTranslation();
  const { documentScanner } = useServices();
  const sources = Object.keys(SOURCE_ICONS).filter(
    source => source !== 'scanner' || documentScanner.isAvailable,
  );
  return (
    <View style={styles.buttons}>
      {sources.map((source, index) => (
        <Button
          key={source}
          variant={index === 0 ? 'primary' : 'secondary'}
          icon={SOURCE_ICONS[source]}
          label={t(`photos.sources.${source}`)}
          onPress={() => onChoose(source)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ buttons: { gap: SPACING.sm } });
