import uniqBy from 'lodash/uniqBy';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { ListGroup } from '../../components/list-group';
import { Sheet } from '../../components/sheet';
import { formatDate, getRegionDateFormat, listDateFormats } from '../../model/date-formats';
import { applyText } from '../../model/placement-edits';
import { keepBoxOnPage } from '../../page-layout/box-geometry';
import { useServices } from '../../services/services-context';
import { replacePlacement } from '../../state/editor-placement-edits';
import { selectPage } from '../../state/editor-selectors';
import { selectFormDateFormat } from '../../state/tax-form-selectors';
import { MonthCalendar } from './month-calendar';
import { OptionRow } from './option-row';

/** Chooses the day and the format of a 'date' placement. Each choice applies at once. */
export function DateSheet({ placement, isOpen, onClose }) {
  const { t, i18n } = useTranslation();
  const dispatch = useDispatch();
  const { localeProvider } = useServices();
  const page = useSelector(state => selectPage(state, placement.pageId));
  const formFormat = useSelector(state => selectFormDateFormat(state, placement.pageId));
  const regionFormat = getRegionDateFormat(localeProvider.getLocale());
  const options = listDateFormats([formFormat, regionFormat], i18n.language).map(dateFormat => ({
    dateFormat,
    label: formatDate(placement.date, dateFormat, i18n.language),
  }));

  function changeDate(changes) {
    const { date, dateFormat } = { ...placement, ...changes };
    const changed = applyText(
      { ...placement, ...changes },
      formatDate(date, dateFormat, i18n.language),
    );
    dispatch(replacePlacement({ ...changed, ...keepBoxOnPage(changed, page) }));
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('editor.tools.date')}
      subtitle={placement.content}
    >
      <MonthCalendar isoDate={placement.date} onChange={date => changeDate({ date })} />
      <ListGroup title={t('editor.date.format')}>
        {uniqBy(options, 'label').map(({ dateFormat, label }) => (
          <OptionRow
            key={dateFormat}
            label={label}
            description={dateFormat === formFormat ? t('editor.date.formFormat') : undefined}
            isSelected={label === placement.content}
            onPress={() => changeDate({ dateFormat })}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
