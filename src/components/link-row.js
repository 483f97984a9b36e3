import { Icon } from './icon';
import { IconTile } from './icon-tile';
import { ListRow } from './list-row';

/** A ListRow that leads to another screen. badge is an optional element before the chevron. */
export function LinkRow({ icon, badge, ...rowProps }) {
  const trailing = (
    <>
      {badge}
      <Icon name="chevron-right" color="textSecondary" />
    </>
  );
  return <ListRow leading={icon && <IconTile name={icon} />} trailing={trailing} {...rowProps} />;
}
