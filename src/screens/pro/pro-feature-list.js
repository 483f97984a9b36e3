import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { AppText } from '../../components/app-text';
import { IconTile } from '../../components/icon-tile';
import { ListGroup } from '../../components/list-group';
import { ListRow } from '../../components/list-row';
import { selectIsProOwned } from '../../state/entitlement-slice';
import { MAX_BAR_FONT_SCALE } from '../../theme/tokens';

const FEATURES = [
  { id: 'guidedForms', icon: 'format-list-checks' },
  { id: 'detection', icon: 'text-recognition' },
  { id: 'stamps', icon: 'stamper' },
  { id: 'noLimits', icon: 'infinity' },
  { id: 'themes', icon: 'palette-outline', previewRoute: 'Themes' },
  { id: 'inkStyles', icon: 'brush', previewRoute: 'InkStyles' },
];

export function ProFeatureList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isProOwned = useSelector(selectIsProOwned);
  const previewLabel = (
    <AppText
      variant="detail"
      weight="semibold"
      color="accent"
      maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
    >
      {t(isProOwned ? 'pro.choose' : 'pro.preview')}
    </AppText>
  );
  return (
    <ListGroup>
      {FEATURES.map(({ id, icon, previewRoute }) => (
        <ListRow
          key={id}
          leading={<IconTile name={icon} />}
          label={t(`pro.features.${id}.label`)}
          labelWeight="semibold"
          description={t(`pro.features.${id}.description`)}
          trailing={previewRoute && previewLabel}
          onPress={
            previewRoute && (() => navigation.navigate(previewRoute, undefined, { pop: true }))
          }
        />
      ))}
    </ListGroup>
  );
}
