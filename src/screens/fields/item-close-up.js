import { View } from 'react-native';
import { PagePreview } from '../../canvas/page-preview';
import { getCenter } from '../../page-layout/box-geometry';
import { transformPoint } from '../../page-layout/matrix';
import { getDisplaySize, getPageToDisplayMatrix } from '../../page-layout/page-geometry';
import { createThemedStyles } from '../../theme/theme-context';
import { RADIUS } from '../../theme/tokens';

const PAGE_WIDTH = 480;

/** A window on page that stays centered on placement. It fills the free space of a row. */
export function ItemCloseUp({ placement, page }) {
  const styles = useStyles();
  const scale = PAGE_WIDTH / getDisplaySize(page).width;
  const { x, y } = transformPoint(getPageToDisplayMatrix(page), getCenter(placement));
  return (
    <View aria-hidden style={styles.window}>
      <View style={[styles.page, { marginLeft: -x * scale, marginTop: -y * scale }]}>
        <PagePreview page={page} width={PAGE_WIDTH} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  window: {
    flex: 1,
    alignSelf: 'stretch',
    overflow: 'hidden',
    borderRadius: RADIUS.small,
    backgroundColor: colors.border,
  },
  page: { position: 'absolute', left: '50%', top: '50%' },
}));
