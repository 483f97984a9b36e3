import { ItemThumbnail } from './item-thumbnail';
import { ListGroup } from './list-group';
import { ListRow } from './list-row';
import { Sheet } from './sheet';
import { useSummaryDescription } from './use-summary-description';

/**
 * The menu of a document or a template. actionGroups holds lists of
 * `{ icon, label, onPress, isDestructive }`. Choosing an action closes the menu.
 */
export function ItemMenu({ collection, summary, actionGroups, isOpen, onClose }) {
  function runAction(action) {
    onClose();
    action.onPress();
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={summary.title}
      subtitle={useSummaryDescription(summary)}
      leading={<ItemThumbnail collection={collection} summary={summary} />}
    >
      {actionGroups.map(actions => (
        <ListGroup key={actions[0].label}>
          {actions.map(action => (
            <ListRow
              key={action.label}
              label={action.label}
              trailingIcon={action.icon}
              isDestructive={action.isDestructive}
              onPress={() => runAction(action)}
            />
          ))}
        </ListGroup>
      ))}
    </Sheet>
  );
}
