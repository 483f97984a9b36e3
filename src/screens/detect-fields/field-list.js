import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { Icon } from '../../components/icon';
import { ListGroup } from '../../components/list-group';
import { useContentStyle } from '../../components/screen';
import { SwitchRow } from '../../components/switch-row';
import { selectPages } from '../../state/editor-selectors';
import { SPACING } from '../../theme/tokens';

const ICONS_BY_FIELD_TYPE = {
  text: 'form-textbox',
  checkbox: 'checkbox-marked-outline',
  signature: 'draw',
};

/** The same choices as FieldPreview, as a list that a screen reader can use. */
export function FieldList({ placements, removedIds, onToggle }) {
  const { t } = useTranslation();
  const pages = useSelector(selectPages);

  function renderRow({ item: { id, pageId, fieldType, label }, index }) {
    const pageLabel = t('common.pageNumber', {
      number: pages.findIndex(page => page.id === pageId) + 1,
    });
    return (
      <ListGroup>
        <SwitchRow
          leading={<Icon name={ICONS_BY_FIELD_TYPE[fieldType]} color="accent" />}
          label={label || t('detection.unlabelledField', { number: index + 1 })}
          description={`${t(`detection.types.${fieldType}`)} · ${pageLabel}`}
          isOn={!removedIds.includes(id)}
          onChange={() => onToggle(id)}
        />
      </ListGroup>
    );
  }

  return (
    <FlatList
      data={placements}
      renderItem={renderRow}
      contentContainerStyle={[useContentStyle(), styles.content]}
    />
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.sm } });
