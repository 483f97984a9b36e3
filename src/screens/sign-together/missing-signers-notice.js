import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Notice } from '../../components/notice';
import { listMissingSigners } from '../../model/signing-session';
import { selectDraft } from '../../state/draft-slice';
import { selectIsFrozen } from '../../state/signing-session';
import { joinPhrases } from './join-phrases';

/** Names who has not signed a partly signed document. It renders nothing for any other document. */
export function MissingSignersNotice() {
  const { t } = useTranslation();
  const draft = useSelector(selectDraft);
  const isFrozen = useSelector(selectIsFrozen);
  const names = isFrozen ? listMissingSigners(draft).map(signer => signer.name) : [];
  if (names.length === 0) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      message={t('together.missing', { count: names.length, names: joinPhrases(t, names) })}
    />
  );
}
