import { PixelRatio } from 'react-native';
import { useServices } from '../services/services-context';
import { renderPageImage } from '../storage/page-renditions';
import { PaperImage } from './paper-image';
import { useRenderedUri } from './use-rendered-uri';

// Widths are rounded up to this step, so that similar sizes share one rendition.
const PIXEL_WIDTH_STEP = 128;

/** A page of a document in page space, without the user's entries or rotation. */
export function PageImage({ documentId, page, width, height }) {
  const services = useServices();
  const pixelWidth = Math.ceil((width * PixelRatio.get()) / PIXEL_WIDTH_STEP) * PIXEL_WIDTH_STEP;
  const imageKey = documentId && page.sourceId ? `${documentId}/${page.id}` : null;
  const { uri, hasFailed } = useRenderedUri({ imageKey, pixelWidth }, signal =>
    renderPageImage(services, { documentId, page, pixelWidth, signal }),
  );
  return <PaperImage uri={uri} hasFailed={hasFailed} width={width} height={height} />;
}
