import { PaperImage } from '../../components/paper-image';
import { fitSize } from '../../page-layout/fit-size';
import { useServices } from '../../services/services-context';

/** A photo as its page will look, as large as fits in width and height. */
export function PhotoImage({ page: { preview }, width, height, isFullSize = false, style }) {
  const { fileSystem } = useServices();
  const uri = fileSystem.getFileUri(isFullSize ? preview.path : preview.thumbnailPath);
  return <PaperImage uri={uri} {...fitSize(preview.size, { width, height })} style={style} />;
}
