import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { AppText } from '../../components/app-text';
import { Card } from '../../components/card';
import { useDialogs } from '../../components/dialog-provider';
import { Icon } from '../../components/icon';
import { IconButton } from '../../components/icon-button';
import { ListGroup } from '../../components/list-group';
import { ListRow } from '../../components/list-row';
import { Sheet } from '../../components/sheet';
import { PLACEMENT_TOOLS } from '../../model/placement-tools';
import { normalizeLine } from '../../model/text-normalization';
import { buildToolPlacement, insertPlacements } from '../../state/editor-placement-edits';
import { selectPages } from '../../state/editor-selectors';
import { revealRequested, viewportMoved } from '../../state/editor-slice';
import { TOOL_ICONS } from '../editor/tool-icons';

const KINDS = [...PLACEMENT_TOOLS, 'signature', 'initials'];

function PageStepper({ pageIndex, pageCount, onChange }) {
  const { t } = useTranslation();
  const position = t('common.pageProgress', { current: pageIndex + 1, total: pageCount });
  return (
    <Card style={styles.stepper}>
      <IconButton
        icon="chevron-left"
        label={t('editor.fields.previousPage')}
        aria-valuetext={position}
        isDisabled={pageIndex === 0}
        onPress={() => onChange(pageIndex - 1)}
      />
      <AppText variant="heading" align="center" style={styles.position}>
        {position}
      </AppText>
      <IconButton
        icon="chevron-right"
        label={t('editor.fields.nextPage')}
        aria-valuetext={position}
        isDisabled={pageIndex === pageCount - 1}
        onPress={() => onChange(pageIndex + 1)}
      />
    </Card>
  );
}

/** Adds an item to the middle of a page. onAdded receives its id; onSign receives `{ kind }`. */
export function AddItemSheet({ isOpen, onClose, onAdded, onSign }) {
  const { t, i18n } = useTranslation();
  const dispatch = useDispatch();
  const { askText } = useDialogs();
  const pages = useSelector(selectPages);
  const [pageIndex, setPageIndex] = useState(0);

  /** Resolves with `{ content }`, or with null if the user enters no text. */
  async function askTextProperties() {
    const text = await askText({ title: t('editor.fields.add'), label: t('editor.kinds.text') });
    const content = normalizeLine(text ?? '');
    return content === '' ? null : { content };
  }

  async function addItem(kind) {
    const { id: pageId, width, height } = pages[pageIndex];
    const point = { pageId, x: width / 2, y: height / 2 };
    onClose();
    dispatch(revealRequested({ pageId, rect: { x: 0, y: 0, width, height } }));
    if (!PLACEMENT_TOOLS.includes(kind)) {
      // A signature with no line goes to the center of the editor's viewport.
      dispatch(viewportMoved(point));
      onSign({ kind });
      return;
    }
    const properties = kind === 'text' ? await askTextProperties() : {};
    if (properties) {
      const placement = dispatch(
        buildToolPlacement({ tool: kind, point, language: i18n.language, ...properties }),
      );
      dispatch(insertPlacements([placement]));
      onAdded(placement.id);
    }
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('editor.fields.add')}
      subtitle={t('editor.fields.addHint')}
    >
      {pages.length > 1 && (
        <PageStepper pageIndex={pageIndex} pageCount={pages.length} onChange={setPageIndex} />
      )}
      <ListGroup>
        {KINDS.map(kind => (
          <ListRow
            key={kind}
            label={t(`editor.kinds.${kind}`)}
            leading={<Icon name={TOOL_ICONS[kind]} color="accent" />}
            onPress={() => addItem(kind)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  position: { flex: 1 },
});
