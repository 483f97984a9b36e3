import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HeaderBackButton, HeaderBar, HeaderText } from '../../components/header';
import { Icon } from '../../components/icon';
import { Touchable } from '../../components/touchable';
import { UndoRedoButtons } from '../../components/undo-redo-buttons';
import { createThemedStyles } from '../../theme/theme-context';
import { MIN_TOUCH_TARGET, RADIUS, SPACING } from '../../theme/tokens';

/** While isCollapsed, only the strip behind the status bar remains. */
export function EditorHeader({ title, isCollapsed, onOpenMenu, onDone }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  if (isCollapsed) {
    return <View style={[styles.statusBar, { height: top }]} />;
  }

  return (
    <HeaderBar>
      <HeaderBackButton />
      <Touchable
        aria-label={t('editor.documentMenu', { title })}
        onPress={onOpenMenu}
        style={styles.titleButton}
        testID="editor-title"
      >
        <HeaderText variant="heading" style={styles.title}>
          {title}
        </HeaderText>
        <Icon name="menu-down" size={22} color="onHeader" />
      </Touchable>
      <UndoRedoButtons undoTestID="undo-button" redoTestID="redo-button" />
      <Touchable onPress={onDone} style={styles.doneButton} testID="done-button">
        <View style={styles.donePill}>
          <HeaderText variant="detail" weight="bold" color="header">
            {t('common.done')}
          </HeaderText>
        </View>
      </Touchable>
    </HeaderBar>
  );
}

const useStyles = createThemedStyles(colors => ({
  statusBar: { backgroundColor: colors.header },
  titleButton: { flex: 1, height: MIN_TOUCH_TARGET, flexDirection: 'row', alignItems: 'center' },
  title: { flexShrink: 1 },
  doneButton: { height: MIN_TOUCH_TARGET, justifyContent: 'center', paddingRight: SPACING.sm },
  donePill: {
    height: 34,
    justifyContent: 'center',
    paddingHorizontal: 14,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.onHeader,
  },
}));
