import attempt from 'lodash/attempt';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { IconButton } from '../../components/icon-button';
import { OptionCard } from '../../components/option-card';
import { SearchField } from '../../components/search-field';
import { Sheet } from '../../components/sheet';
import { selectSettings, updateSettings } from '../../state/settings-slice';
import { SPACING } from '../../theme/tokens';

const SORT_ICONS = {
  newest: 'sort-clock-descending-outline',
  oldest: 'sort-clock-ascending-outline',
  title: 'sort-alphabetical-ascending',
};
const LAYOUT_ICONS = { rows: 'view-agenda-outline', tiles: 'view-grid-outline' };

/** The search field, and the buttons for sort order and layout. */
export function ListControls({ query, onChangeQuery }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { documentSort, documentLayout } = useSelector(selectSettings);
  const [isSortOpen, setIsSortOpen] = useState(false);
  const otherLayout = documentLayout === 'rows' ? 'tiles' : 'rows';

  // On a full disk the choice still applies until the app closes, which needs no message.
  const applyChoice = changes => attempt(dispatch, updateSettings(changes));

  function chooseSortOrder(sortOrder) {
    setIsSortOpen(false);
    applyChoice({ documentSort: sortOrder });
  }

  return (
    <View style={styles.controls}>
      <SearchField
        label={t('home.search')}
        value={query}
        onChangeText={onChangeQuery}
        style={styles.search}
      />
      <IconButton
        icon={SORT_ICONS[documentSort]}
        label={t('home.sort')}
        onPress={() => setIsSortOpen(true)}
      />
      <IconButton
        icon={LAYOUT_ICONS[otherLayout]}
        label={t(`home.layouts.${otherLayout}`)}
        onPress={() => applyChoice({ documentLayout: otherLayout })}
      />
      <Sheet isOpen={isSortOpen} onClose={() => setIsSortOpen(false)} title={t('home.sort')}>
        {Object.keys(SORT_ICONS).map(sortOrder => (
          <OptionCard
            key={sortOrder}
            label={t(`home.sortOrders.${sortOrder}`)}
            isSelected={sortOrder === documentSort}
            onPress={() => chooseSortOrder(sortOrder)}
          />
        ))}
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.sm },
  search: { flex: 1, marginRight: SPACING.xs },
});
