import { Icon } from '../../components/icon';
import { ListRow } from '../../components/list-row';

const ICONS_BY_ROLE = {
  radio: ['radiobox-blank', 'radiobox-marked'],
  checkbox: ['checkbox-blank-outline', 'checkbox-marked'],
};

/** A row of a ListGroup that is a radio button or check box: denser than an OptionCard. */
export function OptionRow({ isSelected, role = 'radio', ...rowProps }) {
  const [unselectedIcon, selectedIcon] = ICONS_BY_ROLE[role];
  const icon = isSelected ? (
    <Icon name={selectedIcon} color="accent" />
  ) : (
    <Icon name={unselectedIcon} color="textSecondary" />
  );
  return <ListRow role={role} aria-checked={isSelected} leading={icon} {...rowProps} />;
}
