import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button';
import { SegmentedControl } from '../../components/segmented-control';
import { PHOTO_FILTERS } from '../../imaging/photo-filters';

export function FilterPicker({ photoList: { photos, selectedPhoto, updatePhotos } }) {
  const { t } = useTranslation();
  const { filter } = selectedPhoto;
  const differingPhotos = photos.filter(photo => photo.filter !== filter);
  return (
    <>
      {differingPhotos.length > 0 && (
        <Button
          variant="text"
          isCompact
          icon="check-all"
          label={t('photos.applyToAll', { filter: t(`photos.filters.${filter}`) })}
          onPress={() => updatePhotos(differingPhotos, { filter })}
        />
      )}
      <SegmentedControl
        label={t('photos.filter')}
        options={Object.keys(PHOTO_FILTERS).map(value => ({
          value,
          label: t(`photos.filters.${value}`),
        }))}
        value={filter}
        onChange={value => value !== filter && updatePhotos([selectedPhoto], { filter: value })}
      />
    </>
  );
}
