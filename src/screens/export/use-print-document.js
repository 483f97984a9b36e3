import { useDispatch, useSelector } from 'react-redux';
import { getExportFileName } from '../../model/file-names';
import { selectOpenDocumentTitle } from '../../state/documents-slice';
import { stageExport } from '../../state/export-document';
import { useSendExport } from './use-send-export';

/** Returns printDocument({ withoutSignatures }), which prints the open document. */
export function usePrintDocument() {
  const dispatch = useDispatch();
  const title = useSelector(selectOpenDocumentTitle);
  const sendExport = useSendExport();

  return function printDocument({ withoutSignatures } = {}) {
    return sendExport({ channel: 'print', fileName: getExportFileName('', title) }, taskOptions =>
      dispatch(stageExport({ mode: 'flat', withoutSignatures, ...taskOptions })),
    );
  };
}
