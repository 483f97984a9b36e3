import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/app-text';
import { Button } from '../../components/button';
import { ProgressBar } from '../../components/progress-bar';
import { createThemedStyles } from '../../theme/theme-context';
import { MAX_BAR_FONT_SCALE, MIN_TOUCH_TARGET, SPACING } from '../../theme/tokens';

function describeSearch(t, search, hint) {
  const { status, searchedCount, pageCount: total, errors } = search;
  if (status === 'searching') {
    return {
      message: t('detection.searching', { current: searchedCount + 1, total }),
      action: { label: t('detection.stop'), onPress: search.stopSearch },
    };
  }
  if (status === 'stopped') {
    return {
      message: t('detection.stopped', { current: searchedCount, count: total }),
      action: { label: t('common.continue'), onPress: search.resumeSearch },
    };
  }
  if (status === 'full') {
    return { message: t('detection.full') };
  }
  if (errors.length > 0) {
    return {
      message: t('detection.failedPages', { count: errors.length }),
      action: { label: t('common.retry'), onPress: search.resumeSearch },
    };
  }
  return { message: hint };
}

/** The strip above the pages: the search's progress, and hint once it has finished. */
export function SearchStatus({ search, hint }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { left, right } = useSafeAreaInsets();
  const { message, action } = describeSearch(t, search, hint);
  return (
    <View style={styles.strip}>
      <View style={[styles.row, { marginLeft: left, marginRight: right }]}>
        <AppText
          variant="caption"
          align={action ? 'left' : 'center'}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.message}
        >
          {message}
        </AppText>
        {action && <Button variant="text" isCompact {...action} />}
      </View>
      {search.status !== 'complete' && (
        <ProgressBar
          fraction={search.searchedCount / search.pageCount}
          label={t('detection.title')}
          style={styles.progress}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  strip: {
    backgroundColor: colors.surface,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.border,
  },
  row: {
    minHeight: MIN_TOUCH_TARGET + SPACING.xs,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
  },
  message: { flex: 1, paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs },
  progress: { position: 'absolute', left: 0, right: 0, bottom: 0, height: 3 },
}));
