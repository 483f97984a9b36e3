import { StyleSheet, View } from 'react-native';
import { fitSize } from '../page-layout/fit-size';
import { getDisplaySize } from '../page-layout/page-geometry';
import { useServices } from '../services/services-context';
import { renderThumbnail } from '../storage/thumbnails';
import { createThemedStyles } from '../theme/theme-context';
import { PaperImage } from './paper-image';
import { useRenderedUri } from './use-rendered-uri';

const UNKNOWN_PAGE = { sourceId: null, width: 612, height: 792, rotation: 0 };

/** The first page of a document or a template, centered in a width by height box. */
export function ItemThumbnail({ collection, summary, width = 46, height = 58 }) {
  const services = useServices();
  const styles = useStyles();
  const page = summary.firstPage ?? UNKNOWN_PAGE;
  const imageKey = page.sourceId && `${summary.id}/${page.id}`;
  const { uri, hasFailed } = useRenderedUri({ imageKey }, signal =>
    renderThumbnail(services, { collection, id: summary.id, page, signal }),
  );

  const displaySize = fitSize(getDisplaySize(page), { width, height });
  const pageSize = getDisplaySize({ ...displaySize, rotation: page.rotation });
  return (
    <View aria-hidden style={[styles.box, { width, height }]}>
      <PaperImage
        uri={uri}
        hasFailed={hasFailed || page === UNKNOWN_PAGE}
        width={pageSize.width}
        height={pageSize.height}
        style={[styles.page, { transform: [{ rotate: `${page.rotation}deg` }] }]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  box: { alignItems: 'center', justifyContent: 'center' },
  page: {
    overflow: 'hidden',
    borderRadius: 4,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.paperRule,
  },
}));
