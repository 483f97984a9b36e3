import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/card';
import { Icon } from '../../components/icon';
import { ListRow } from '../../components/list-row';
import { TOOL_ICONS } from '../editor/tool-icons';
import { describePosition } from './describe-position';

function ItemRow({ kind, ...rowProps }) {
  return (
    <Card>
      <ListRow
        leading={<Icon name={TOOL_ICONS[kind]} color="accent" />}
        trailingIcon="chevron-right"
        {...rowProps}
      />
    </Card>
  );
}

export const SignatureLineRow = memo(({ line, isFrozen, actions }) => {
  const { t } = useTranslation();
  const notes = [line.label, line.isForOtherParty && t('editor.fields.otherParty')];
  return (
    <ItemRow
      kind={line.kind}
      label={t(`editor.tags.${line.kind}`)}
      description={notes.filter(Boolean).join(' · ')}
      isDisabled={isFrozen}
      onPress={() => actions.startSigning({ kind: line.kind, lineId: line.id })}
    />
  );
});

export const PlacementRow = memo(({ placement, page, isFrozen, actions }) => {
  const { t } = useTranslation();
  const kindLabel = t(`editor.kinds.${placement.kind}`);
  return (
    <ItemRow
      kind={placement.kind}
      label={placement.content ? `${kindLabel}: ${placement.content}` : kindLabel}
      description={describePosition(t, page, placement)}
      isDisabled={isFrozen}
      onPress={() => actions.adjustItem(placement.id)}
    />
  );
});
