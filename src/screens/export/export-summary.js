import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { PagePreview } from '../../canvas/page-preview';
import { AppText } from '../../components/app-text';
import { Touchable } from '../../components/touchable';
import { selectDraft } from '../../state/draft-slice';
import { createThemedStyles } from '../../theme/theme-context';

function formatByteCount(t, byteCount) {
  const kilobyteCount = Math.ceil(byteCount / 1000);
  return kilobyteCount < 1000
    ? t('export.kilobytes', { size: kilobyteCount })
    : t('export.megabytes', { size: (kilobyteCount / 1000).toFixed(1) });
}

/** The sheet's subtitle, as nested text: "6 pages · 118 KB · Preview". */
export function ExportSummary({ byteCount, onPreview }) {
  const { t } = useTranslation();
  const pageCount = useSelector(state => selectDraft(state)?.pages.length ?? 0);
  return (
    <>
      {`${t('common.pageCount', { count: pageCount })} · `}
      {byteCount !== null && `${formatByteCount(t, byteCount)} · `}
      <AppText role="link" variant="caption" weight="semibold" color="accent" onPress={onPreview}>
        {t('export.preview')}
      </AppText>
    </>
  );
}

export function ExportThumbnail({ onPreview }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const page = useSelector(state => selectDraft(state)?.pages[0]);
  return (
    <Touchable aria-label={t('export.previewPages')} onPress={onPreview} style={styles.thumbnail}>
      {page && <PagePreview page={page} width={56} height={72} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  thumbnail: {
    overflow: 'hidden',
    borderRadius: 4,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.paperRule,
  },
}));
