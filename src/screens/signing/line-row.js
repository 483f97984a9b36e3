import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Icon } from '../../components/icon';
import { ListRow } from '../../components/list-row';
import { selectPages } from '../../state/editor-selectors';

/** A check box for a signature line, named by its page and printed label. */
export function LineRow({ line, assigneeName, isChecked, onPress }) {
  const { t } = useTranslation();
  const pageIndex = useSelector(state =>
    selectPages(state).findIndex(page => page.id === line.pageId),
  );
  const label = line.labelKey ? t(line.labelKey) : line.label || t(`signatures.kinds.${line.kind}`);
  return (
    <ListRow
      role="checkbox"
      aria-checked={isChecked}
      label={t('common.pageNumber', { number: pageIndex + 1 })}
      description={assigneeName ? `${label} · ${assigneeName}` : label}
      leading={
        <Icon
          name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
          color={isChecked ? 'accent' : 'textSecondary'}
        />
      }
      onPress={onPress}
    />
  );
}
