import { PaperImage } from '../../components/paper-image';
import { getPreviewPath, getPreviewThumbnailPath } from '../../imaging/photo-pages';
import { fitSize } from '../../page-layout/fit-size';
import { useServices } from '../../services/services-context';

/** A photo as its page will look, as large as fits in width and height. */
export function PhotoImage({ page: photo, width, height, isFullSize = false, style }) {
  const { fileSystem } = useServices();
  const uri = fileSystem.getFileUri(
    isFullSize ? getPreviewPath(photo) : getPreviewThumbnailPath(photo),
  );
  return <PaperImage uri={uri} {...fitSize(photo.preview.size, { width, height })} style={style} />;
}
