import { memo, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, PixelRatio, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { FadeInView } from '../components/fade-in-view';
import { Notice } from '../components/notice';
import { describeError } from '../i18n/describe-error';
import { useServices } from '../services/services-context';
import { selectDocumentId } from '../state/editor-selectors';
import { getDisplayPdfPath, renderPageImage } from '../storage/page-renditions';
import { createThemedStyles, useTheme } from '../theme/theme-context';
import { BUSY_DELAY_MS, SHADOWS, SPACING } from '../theme/tokens';
import { PageAnchor, ScaledBox } from './page-anchor';
import { SharpCrop } from './sharp-crop';

const MAX_IMAGE_SIDE_PIXELS = 2048;

/** Returns `{ imagePath, pdfPath }`, `{ error }` or, while loading, `{}`; each with `retryLoading`. */
function usePageRendition(page, layoutScale) {
  const services = useServices();
  const documentId = useSelector(selectDocumentId);
  const [rendition, setRendition] = useState({});
  const [attemptCount, setAttemptCount] = useState(1);
  const maxPixelsPerPoint = MAX_IMAGE_SIDE_PIXELS / Math.max(page.width, page.height);
  const pixelsPerPoint = Math.min(layoutScale * PixelRatio.get(), maxPixelsPerPoint);
  const pixelWidth = Math.ceil(page.width * pixelsPerPoint);

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;

    async function loadRendition() {
      const imagePath = await renderPageImage(services, { documentId, page, pixelWidth, signal });
      return { imagePath, pdfPath: await getDisplayPdfPath(services, { documentId, page }) };
    }

    if (page.sourceId !== null) {
      loadRendition()
        .catch(error => ({ error }))
        .then(result => !signal.aborted && setRendition(result));
    }
    return () => controller.abort();
  }, [services, documentId, page, pixelWidth, attemptCount]);

  function retryLoading() {
    setRendition({});
    setAttemptCount(attemptCount + 1);
  }

  return { ...rendition, retryLoading };
}

/** The PDF view is hidden until it has loaded, and stays hidden if it fails: the image is below. */
function LoadedPdfView({ path, width, height }) {
  const { PdfPageView } = useServices();
  const styles = useStyles();
  const [isLoaded, setIsLoaded] = useState(false);
  // Without collapsable={false}, becoming visible would reparent the PDF view, which reloads it.
  return (
    <View collapsable={false} style={[StyleSheet.absoluteFill, !isLoaded && styles.hidden]}>
      <PdfPageView
        path={path}
        width={width}
        height={height}
        onLoad={() => setIsLoaded(true)}
        onError={() => setIsLoaded(false)}
      />
    </View>
  );
}

/** One page as its source shows it. crop is the `{ rect, scale }` to sharpen, if any. */
export const PageSheet = memo(({ frame, camera, layoutScale, isSettled, crop }) => {
  const { t } = useTranslation();
  const { fileSystem } = useServices();
  const { colors } = useTheme();
  const styles = useStyles();
  const { page } = frame;
  const { imagePath, pdfPath, error, retryLoading } = usePageRendition(page, layoutScale);
  const box = { x: 0, y: 0, width: page.width, height: page.height };
  const isLoading = page.sourceId !== null && !imagePath && !error;

  return (
    <>
      <ScaledBox
        accessible
        role="img"
        aria-label={t('common.pageNumber', { number: frame.index + 1 })}
        accessibilityHint={t('editor.pageHint')}
        aria-busy={isLoading}
        camera={camera}
        frame={frame}
        box={box}
        layoutScale={layoutScale}
        style={styles.paper}
        testID={`page-sheet-${frame.index + 1}`}
      >
        {isLoading && (
          <FadeInView delayMs={BUSY_DELAY_MS}>
            <ActivityIndicator color={colors.paperAccent} />
          </FadeInView>
        )}
        {imagePath && (
          <Image
            source={{ uri: fileSystem.getFileUri(imagePath) }}
            resizeMode="stretch"
            fadeDuration={0}
            style={StyleSheet.absoluteFill}
          />
        )}
        {isSettled && pdfPath && (
          <LoadedPdfView
            path={pdfPath}
            width={page.width * layoutScale}
            height={page.height * layoutScale}
          />
        )}
      </ScaledBox>
      {crop && pdfPath && <SharpCrop camera={camera} frame={frame} pdfPath={pdfPath} {...crop} />}
      {error && (
        <PageAnchor pageId={page.id} box={box} style={styles.error}>
          <Notice
            tone="warning"
            {...describeError(t, error)}
            action={{ label: t('common.retry'), onPress: retryLoading }}
          />
        </PageAnchor>
      )}
    </>
  );
});

const useStyles = createThemedStyles(colors => ({
  paper: {
    justifyContent: 'center',
    backgroundColor: colors.paper,
    boxShadow: SHADOWS.card,
    pointerEvents: 'box-only',
  },
  hidden: { opacity: 0 },
  error: { justifyContent: 'center', padding: SPACING.xl },
}));
