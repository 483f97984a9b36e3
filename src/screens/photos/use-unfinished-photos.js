import { useEffect, useEffectEvent, useState } from 'react';
import { useDialogs } from '../../components/dialog-provider';
import { releaseRenderSurface } from '../../imaging/render-surface';
import { useServices } from '../../services/services-context';
import {
  readUnfinishedPhotos,
  removeUnusedPhotos,
  writeUnfinishedPhotos,
} from '../../storage/unfinished-photos';

/** Returns `[photos, setPhotos]`, which start as an interrupted visit left them and stay stored. */
export function useUnfinishedPhotos(destination) {
  const services = useServices();
  const { showError } = useDialogs();
  const [restoredPhotos] = useState(() => readUnfinishedPhotos(services, destination));
  const [photos, setPhotos] = useState(restoredPhotos);

  const storePhotos = useEffectEvent(changedPhotos => {
    try {
      writeUnfinishedPhotos(services, destination, changedPhotos);
    } catch (error) {
      showError(error);
    }
  });
  useEffect(() => {
    if (photos !== restoredPhotos) {
      storePhotos(photos);
    }
  }, [photos, restoredPhotos]);

  useEffect(
    () => () => {
      releaseRenderSurface();
      // After a failure, the next launch removes them.
      Promise.allSettled([removeUnusedPhotos(services)]);
    },
    [services],
  );

  return [photos, setPhotos];
}
