import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/app-text';
import { Badge } from '../../components/badge';
import { Card } from '../../components/card';
import { ItemMenuButton, ItemRow } from '../../components/item-row';
import { ItemThumbnail } from '../../components/item-thumbnail';
import { Touchable } from '../../components/touchable';
import { useSummaryDescription } from '../../components/use-summary-description';
import { DOCUMENTS } from '../../storage/document-paths';
import { createThemedStyles } from '../../theme/theme-context';
import { MIN_TOUCH_TARGET, SPACING } from '../../theme/tokens';
import { useDocumentActions } from './use-document-actions';

const TONES_BY_STATUS = { draft: 'warning', exported: 'success' };

function StatusBadge({ status }) {
  const { t } = useTranslation();
  return <Badge label={t(`home.status.${status}`)} tone={TONES_BY_STATUS[status]} />;
}

function Description({ summary }) {
  return (
    <AppText variant="caption" color="textSecondary">
      {useSummaryDescription(summary)}
    </AppText>
  );
}

function Row({ summary, onOpen, onOpenMenu }) {
  const styles = useStyles();
  const { requestDeletion } = useDocumentActions();
  return (
    <ItemRow
      collection={DOCUMENTS}
      summary={summary}
      onOpen={() => onOpen(summary.id)}
      onOpenMenu={() => onOpenMenu(summary.id)}
      onDelete={() => requestDeletion(summary)}
    >
      <View style={styles.rowDetails}>
        <StatusBadge status={summary.status} />
        <Description summary={summary} />
      </View>
    </ItemRow>
  );
}

function Tile({ summary, width, onOpen, onOpenMenu }) {
  const styles = useStyles();
  const thumbnailSize = width - 2 * SPACING.md;
  const openMenu = () => onOpenMenu(summary.id);
  return (
    <Card style={{ width }}>
      <Touchable onPress={() => onOpen(summary.id)} onLongPress={openMenu} style={styles.tile}>
        <View style={styles.tileThumbnail}>
          <ItemThumbnail
            collection={DOCUMENTS}
            summary={summary}
            width={thumbnailSize}
            height={thumbnailSize}
          />
        </View>
        <View style={styles.tileText}>
          <AppText variant="detail" weight="semibold" numberOfLines={2}>
            {summary.title}
          </AppText>
          <Description summary={summary} />
        </View>
        <View style={styles.tileFooter}>
          <StatusBadge status={summary.status} />
        </View>
      </Touchable>
      <ItemMenuButton title={summary.title} onPress={openMenu} style={styles.tileMenuButton} />
    </Card>
  );
}

export const DocumentRow = memo(Row);
export const DocumentTile = memo(Tile);

const useStyles = createThemedStyles(colors => ({
  rowDetails: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: 2,
  },
  tile: { flexGrow: 1 },
  tileThumbnail: { padding: SPACING.md, backgroundColor: colors.surfaceSelected },
  tileText: { flexGrow: 1, gap: 2, paddingTop: SPACING.sm, paddingHorizontal: SPACING.md },
  tileFooter: {
    minHeight: MIN_TOUCH_TARGET,
    alignItems: 'flex-start',
    justifyContent: 'center',
    paddingLeft: SPACING.md,
    paddingRight: MIN_TOUCH_TARGET,
  },
  tileMenuButton: { position: 'absolute', right: 0, bottom: 0 },
}));
