import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/tokens';
import { AppText } from './app-text';
import { Card } from './card';
import { IconButton } from './icon-button';
import { ItemThumbnail } from './item-thumbnail';
import { SwipeToDelete } from './swipe-to-delete';
import { Touchable } from './touchable';

/** A document or a template in a list. children describe it, below its title. */
export function ItemRow({ collection, summary, onOpen, onOpenMenu, onDelete, children }) {
  return (
    <SwipeToDelete onDelete={onDelete}>
      <Card style={styles.card}>
        <Touchable
          testID={`${collection}-item`}
          onPress={onOpen}
          onLongPress={onOpenMenu}
          style={styles.content}
        >
          <ItemThumbnail collection={collection} summary={summary} />
          <View style={styles.text}>
            <AppText variant="heading" numberOfLines={2}>
              {summary.title}
            </AppText>
            {children}
          </View>
        </Touchable>
        <ItemMenuButton title={summary.title} onPress={onOpenMenu} />
      </Card>
    </SwipeToDelete>
  );
}

export function ItemMenuButton({ title, ...iconButtonProps }) {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="dots-horizontal-circle-outline"
      size={30}
      color="textPrimary"
      label={t('home.openMenu', { title })}
      {...iconButtonProps}
    />
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.xs },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
    paddingLeft: SPACING.md,
  },
  text: { flex: 1, gap: SPACING.xs },
});
