import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { PagePreview } from '../../canvas/page-preview';
import { getStampBox } from '../../model/stamps';
import { getBoxBounds } from '../../page-layout/box-geometry';
import { fitSize } from '../../page-layout/fit-size';
import { transformRect } from '../../page-layout/matrix';
import { getDisplaySize, getPageToDisplayMatrix } from '../../page-layout/page-geometry';
import { selectInsertionTarget } from '../../state/insertion-target';

/** Shows preview (`{ uri, size }`) where it would be placed, without changing the draft. */
export function StampOnPage({ preview, bounds }) {
  const { t } = useTranslation();
  const target = useSelector(selectInsertionTarget);
  if (!target) {
    return null;
  }
  const displaySize = getDisplaySize(target.page);
  const scale = fitSize(displaySize, bounds).width / displaySize.width;
  const { x, y, width, height } = transformRect(
    getPageToDisplayMatrix(target.page).map(value => value * scale),
    getBoxBounds(getStampBox(preview.size, target)),
  );
  return (
    <PagePreview page={target.page} {...bounds}>
      <Image
        accessible
        aria-label={t('stamps.preview')}
        source={{ uri: preview.uri }}
        fadeDuration={0}
        accessibilityIgnoresInvertColors
        style={[styles.stamp, { left: x, top: y, width, height }]}
      />
    </PagePreview>
  );
}

const styles = StyleSheet.create({ stamp: { position: 'absolute' } });
