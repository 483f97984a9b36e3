import { useTranslation } from 'react-i18next';
import { FlatList, Image, View } from 'react-native';
import { AppText } from '../../components/app-text';
import { IconButton } from '../../components/icon-button';
import { useContentStyle } from '../../components/screen';
import { Touchable } from '../../components/touchable';
import { useContentWidth } from '../../components/use-content-width';
import { useServices } from '../../services/services-context';
import { getStampDirectory } from '../../storage/stamp-repository';
import { createThemedStyles } from '../../theme/theme-context';
import { RADIUS, SPACING } from '../../theme/tokens';

const MIN_TILE_WIDTH = 144;

function StampTile({ stamp, number, width, onPlace, onDelete }) {
  const { t } = useTranslation();
  const services = useServices();
  const styles = useStyles();
  const uri = services.fileSystem.getFileUri(
    `${getStampDirectory(services, stamp.id)}/preview.png`,
  );
  return (
    <View style={{ width }}>
      <Touchable
        aria-label={t('stamps.placeStamp', { number })}
        onPress={() => onPlace(stamp)}
        style={styles.tile}
      >
        <Image
          source={{ uri }}
          resizeMode="contain"
          accessibilityIgnoresInvertColors
          style={styles.image}
        />
      </Touchable>
      <IconButton
        icon="trash-can-outline"
        size={22}
        color="paperInkSecondary"
        label={t('stamps.deleteStamp', { number })}
        onPress={() => onDelete(stamp)}
        style={styles.deleteButton}
      />
    </View>
  );
}

export function StampGrid({ stamps, onPlace, onDelete }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const contentWidth = useContentWidth();
  const columnCount = Math.max(2, Math.floor(contentWidth / MIN_TILE_WIDTH));
  const tileWidth = (contentWidth + SPACING.md) / columnCount - SPACING.md;
  return (
    <FlatList
      // FlatList cannot change its number of columns while it is mounted.
      key={columnCount}
      numColumns={columnCount}
      data={stamps}
      renderItem={({ item, index }) => (
        <StampTile
          stamp={item}
          number={index + 1}
          width={tileWidth}
          onPlace={onPlace}
          onDelete={onDelete}
        />
      )}
      ListHeaderComponent={
        <AppText variant="detail" color="textSecondary">
          {t('stamps.listHint')}
        </AppText>
      }
      windowSize={3}
      columnWrapperStyle={styles.spaced}
      contentContainerStyle={[useContentStyle(), styles.spaced]}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  spaced: { gap: SPACING.md },
  tile: {
    aspectRatio: 1,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xxl,
    borderRadius: RADIUS.card,
    backgroundColor: colors.paper,
  },
  image: { flex: 1 },
  deleteButton: { position: 'absolute', top: 0, right: 0 },
}));
