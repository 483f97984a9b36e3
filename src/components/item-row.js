import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles } from '../theme/theme-context';
import { MIN_TOUCH_TARGET, RADIUS, SPACING } from '../theme/tokens';
import { AppText } from './app-text';
import { Card } from './card';
import { Icon } from './icon';
import { ItemThumbnail } from './item-thumbnail';
import { SwipeToDelete } from './swipe-to-delete';
import { Touchable } from './touchable';

/** A document or a template in a list. children describe it, below its title. */
export function ItemRow({ collection, summary, onOpen, onOpenMenu, onDelete, children }) {
  const styles = useStyles();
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

export function ItemMenuButton({ title, onPress, style }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={t('home.openMenu', { title })}
      onPress={onPress}
      style={[styles.menuButton, style]}
    >
      <View style={styles.ring}>
        <Icon name="dots-horizontal" size={22} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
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
  menuButton: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: {
    padding: 3,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.textSecondary,
  },
}));
