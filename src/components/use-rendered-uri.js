import { useEffect, useEffectEvent, useState } from 'react';
import { useServices } from '../services/services-context';

/**
 * Runs renderImage(signal), which resolves with a file's path, whenever imageKey or pixelWidth
 * changes. Returns `{ uri, hasFailed }`. The old image stays while only pixelWidth has changed, and
 * a null imageKey renders nothing.
 */
export function useRenderedUri({ imageKey, pixelWidth }, renderImage) {
  const { fileSystem } = useServices();
  const [result, setResult] = useState({});
  const renderUri = useEffectEvent(async signal =>
    fileSystem.getFileUri(await renderImage(signal)),
  );

  useEffect(() => {
    if (imageKey === null) {
      return undefined;
    }
    const controller = new AbortController();
    const applyResult = outcome => controller.signal.aborted || setResult({ imageKey, ...outcome });
    renderUri(controller.signal).then(
      uri => applyResult({ uri }),
      () => applyResult({ hasFailed: true }),
    );
    return () => controller.abort();
  }, [imageKey, pixelWidth]);

  return result.imageKey === imageKey ? result : {};
}
