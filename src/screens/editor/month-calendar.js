import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { isSameMonth } from 'date-fns/isSameMonth';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';
import chunk from 'lodash/chunk';
import times from 'lodash/times';
import upperFirst from 'lodash/upperFirst';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/app-text';
import { IconButton } from '../../components/icon-button';
import { Touchable } from '../../components/touchable';
import { formatDate, getToday, toIsoDate } from '../../model/date-formats';
import { createThemedStyles } from '../../theme/theme-context';
import { MAX_BAR_FONT_SCALE, MIN_TOUCH_TARGET, RADIUS } from '../../theme/tokens';

const DAYS_PER_WEEK = 7;

// Every month gets six rows, so the buttons above them never move.
const WEEK_COUNT = 6;

function CalendarText(textProps) {
  return <AppText align="center" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} {...textProps} />;
}

function DayButton({ day, label, isInMonth, isSelected, onPress }) {
  const styles = useStyles();
  const unselectedColor = isInMonth ? 'textPrimary' : 'textSecondary';
  return (
    <Touchable aria-label={label} aria-selected={isSelected} onPress={onPress} style={styles.cell}>
      <View
        style={[
          styles.day,
          toIsoDate(day) === getToday() && styles.today,
          isSelected && styles.selected,
        ]}
      >
        <CalendarText
          variant="detail"
          weight={isInMonth ? 'semibold' : 'regular'}
          color={isSelected ? 'onPrimary' : unselectedColor}
        >
          {day.getDate()}
        </CalendarText>
      </View>
    </Touchable>
  );
}

/** Chooses a day. Dates are 'yyyy-MM-dd'. */
export function MonthCalendar({ isoDate, onChange }) {
  const { t, i18n } = useTranslation();
  const styles = useStyles();
  const [month, setMonth] = useState(() => startOfMonth(parseISO(isoDate)));
  const days = times(WEEK_COUNT * DAYS_PER_WEEK, index => addDays(startOfWeek(month), index));
  const weeks = chunk(days, DAYS_PER_WEEK);
  const formatDay = (day, pattern) =>
    upperFirst(formatDate(toIsoDate(day), pattern, i18n.language));

  const renderStepButton = (icon, labelKey, monthCount) => (
    <IconButton
      icon={icon}
      label={t(`editor.date.${labelKey}`)}
      onPress={() => setMonth(addMonths(month, monthCount))}
    />
  );

  return (
    <View>
      <View style={styles.row}>
        {renderStepButton('chevron-double-left', 'previousYear', -12)}
        {renderStepButton('chevron-left', 'previousMonth', -1)}
        <CalendarText aria-live="polite" variant="heading" style={styles.stretched}>
          {formatDay(month, 'LLLL yyyy')}
        </CalendarText>
        {renderStepButton('chevron-right', 'nextMonth', 1)}
        {renderStepButton('chevron-double-right', 'nextYear', 12)}
      </View>
      <View aria-hidden style={styles.row}>
        {weeks[0].map(day => (
          <CalendarText
            key={day.getDay()}
            variant="caption"
            color="textSecondary"
            style={styles.stretched}
          >
            {formatDay(day, 'EEEEEE')}
          </CalendarText>
        ))}
      </View>
      {weeks.map(week => (
        <View key={toIsoDate(week[0])} style={styles.row}>
          {week.map(day => (
            <DayButton
              key={day.getDay()}
              day={day}
              label={formatDay(day, 'PPP')}
              isInMonth={isSameMonth(day, month)}
              isSelected={toIsoDate(day) === isoDate}
              onPress={() => onChange(toIsoDate(day))}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  stretched: { flex: 1 },
  cell: { flex: 1, height: MIN_TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
  day: { width: 38, height: 38, justifyContent: 'center', borderRadius: RADIUS.pill },
  today: { backgroundColor: colors.surfaceSelected },
  selected: { backgroundColor: colors.primary },
}));
