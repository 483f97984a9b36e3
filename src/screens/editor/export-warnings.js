import isEqual from 'lodash/isEqual';
import { useTranslation } from 'react-i18next';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { Notice } from '../../components/notice';
import { getBoxBounds } from '../../page-layout/box-geometry';
import { selectIncompleteEntries } from '../../state/editor-entries';
import { focusInput, focusPlacedText } from '../../state/editor-input-edits';
import { selectEmptyRequiredInputs } from '../../state/editor-inputs';
import { revealRequested } from '../../state/editor-slice';
import { selectIsFrozen } from '../../state/signing-session';

// Screen points per page point at which a check box and its label are easy to read.
const READABLE_SCALE_RANGE = [1.5, 3];

/** The export sheet's warnings about what the pages hold. onShow must close the sheet. */
export function ExportWarnings({ onShow }) {
  const { t, i18n } = useTranslation();
  const { language } = i18n;
  const dispatch = useDispatch();
  const isFrozen = useSelector(selectIsFrozen);
  const emptyInputs = useSelector(
    state => selectEmptyRequiredInputs(state, language),
    shallowEqual,
  );
  const incompleteEntries = useSelector(state => selectIncompleteEntries(state, language), isEqual);

  function showEntry({ pageId, box, input, locationIndex, placement }) {
    onShow();
    if (!isFrozen && input?.field.type === 'text') {
      dispatch(focusInput(input, locationIndex));
    } else if (!isFrozen && placement?.kind === 'text') {
      dispatch(focusPlacedText(placement));
    } else {
      const rect = getBoxBounds(box);
      dispatch(revealRequested({ pageId, rect, scaleRange: READABLE_SCALE_RANGE }));
    }
  }

  function showInput(input) {
    const [{ pageId, widget }] = input.locations;
    showEntry({ pageId, box: widget.rect, input });
  }

  const renderWarning = (messageKey, items, showItem) =>
    items.length > 0 && (
      <Notice
        tone="warning"
        message={t(messageKey, { count: items.length })}
        action={{ label: t('editor.warnings.show'), onPress: () => showItem(items[0]) }}
      />
    );

  return (
    <>
      {renderWarning('editor.warnings.incomplete', incompleteEntries, showEntry)}
      {renderWarning('editor.warnings.emptyRequired', emptyInputs, showInput)}
    </>
  );
}
