import { useEffect, useEffectEvent, useRef } from 'react';
import { useServices } from '../../src/services/services-context';

const CONTAINER_STYLE = { pointerEvents: 'none' };

/** Stands in for react-native-pdf. Like it, this renders once and blurs when an ancestor scales. */
export function PdfPageView({ path, width, height, onLoad, onError }) {
  const { pageRasterizer } = useServices();
  const containerRef = useRef(null);

  const showCanvas = useEffectEvent(canvas => {
    canvas.style.cssText = 'display: block; width: 100%; height: 100%';
    containerRef.current?.replaceChildren(canvas);
    onLoad?.();
  });
  const reportError = useEffectEvent(error => onError?.(error));

  useEffect(() => {
    let isCurrent = true;
    const pixelWidth = Math.round(width * devicePixelRatio);
    const pixelHeight = Math.round(height * devicePixelRatio);
    pageRasterizer.renderCanvas({ path, pageIndex: 0, pixelWidth, pixelHeight }).then(
      canvas => isCurrent && showCanvas(canvas),
      error => isCurrent && reportError(error),
    );
    return () => {
      isCurrent = false;
    };
  }, [pageRasterizer, path, width, height]);

  return <div ref={containerRef} style={{ ...CONTAINER_STYLE, width, height }} />;
}
