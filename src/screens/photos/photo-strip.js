import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { AppText } from '../../components/app-text';
import { IconButton } from '../../components/icon-button';
import { Touchable } from '../../components/touchable';
import { createThemedStyles } from '../../theme/theme-context';
import { RADIUS, SPACING } from '../../theme/tokens';
import { PhotoImage } from './photo-image';

const TILE_SIZE = { width: 52, height: 62 };
const IMAGE_BOUNDS = { width: 42, height: 52 };
const TILE_PITCH = TILE_SIZE.width + SPACING.xs;

const getTileLayout = (_, index) => ({ index, length: TILE_PITCH, offset: index * TILE_PITCH });

export function PhotoStrip({ photos, selectedPhoto, onSelect, onAdd }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const listRef = useRef(null);
  const selectedIndex = photos.indexOf(selectedPhoto);

  useEffect(() => {
    listRef.current.scrollToIndex({ index: selectedIndex, viewPosition: 0.5 });
  }, [selectedIndex]);

  const renderTile = ({ item: photo, index }) => (
    <Touchable
      aria-label={t('common.pageNumber', { number: index + 1 })}
      aria-selected={index === selectedIndex}
      onPress={() => onSelect(photo)}
      style={[styles.tile, index === selectedIndex && styles.selectedTile]}
    >
      <PhotoImage page={photo} {...IMAGE_BOUNDS} />
      <View style={styles.number}>
        <AppText variant="label" color="onToast" allowFontScaling={false}>
          {index + 1}
        </AppText>
      </View>
    </Touchable>
  );

  return (
    <View style={styles.strip}>
      <FlatList
        ref={listRef}
        horizontal
        data={photos}
        renderItem={renderTile}
        getItemLayout={getTileLayout}
        showsHorizontalScrollIndicator={false}
        windowSize={3}
        style={styles.list}
      />
      <IconButton
        icon="plus"
        size={28}
        label={t('photos.addPages')}
        onPress={onAdd}
        style={styles.addButton}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  strip: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.xs },
  list: { flexGrow: 0 },
  tile: {
    ...TILE_SIZE,
    marginRight: SPACING.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.small,
    borderWidth: 2,
    borderColor: colors.background,
  },
  selectedTile: { borderColor: colors.accent },
  number: {
    position: 'absolute',
    right: 1,
    bottom: 1,
    minWidth: 16,
    alignItems: 'center',
    paddingHorizontal: 3,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.toast,
  },
  addButton: { ...TILE_SIZE, borderRadius: RADIUS.small, backgroundColor: colors.surfaceSelected },
}));
