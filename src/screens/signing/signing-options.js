import xor from 'lodash/xor';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { ListGroup } from '../../components/list-group';
import { SwitchRow } from '../../components/switch-row';
import { selectUnsignedSignatureLines } from '../../state/signature-lines';
import { listApplicableLines } from '../../state/signing';
import { SignatureRuleNotice } from '../tax-forms/signature-rule-notice';
import { LineRow } from './line-row';
import { describeLineSearch, useLineSearch } from './use-line-search';

/** "Apply to all signature lines" with its lines, and the form's rule. It edits target. */
export function SigningOptions({ kind, target, onChange }) {
  const { t } = useTranslation();
  const search = useLineSearch();
  const { lineId, appliesToAll, excludedLineIds } = target;
  const lines = listApplicableLines(useSelector(selectUnsignedSignatureLines), { kind, lineId });

  function toggleLine(line) {
    const nextExcludedIds = xor(excludedLineIds, [line.id]);
    const isAnyIncluded = lines.some(({ id }) => !nextExcludedIds.includes(id));
    onChange({ lineId, appliesToAll: isAnyIncluded, excludedLineIds: nextExcludedIds });
  }

  return (
    <>
      <ListGroup>
        <SwitchRow
          label={t(`signatures.applyToAll.${kind}`)}
          description={describeLineSearch(t, search, lines.length)}
          isOn={appliesToAll && lines.length > 0}
          isDisabled={search.isSearching || lines.length === 0}
          onChange={isOn => onChange({ lineId, appliesToAll: isOn, excludedLineIds: [] })}
        />
        {appliesToAll &&
          lines.map(line => (
            <LineRow
              key={line.id}
              line={line}
              isChecked={!excludedLineIds.includes(line.id)}
              onPress={() => toggleLine(line)}
            />
          ))}
      </ListGroup>
      <SignatureRuleNotice />
    </>
  );
}
