import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { describeError } from '../i18n/describe-error';
import { saveOpenDraft } from '../state/autosave';
import { selectOpenDocument } from '../state/open-document-slice';
import { Notice } from './notice';

/** Shown for as long as a draft has changes that could not be saved. */
export function SaveErrorNotice({ style }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const code = useSelector(state => selectOpenDocument(state).saveErrorCode);
  if (code === null) {
    return null;
  }
  return (
    <Notice
      tone="danger"
      title={describeError(t, { code }).title}
      message={t(code === 'storage-full' ? 'home.unsaved.storageFull' : 'home.unsaved.other')}
      action={{ label: t('common.retry'), onPress: () => dispatch(saveOpenDraft()) }}
      style={style}
    />
  );
}
