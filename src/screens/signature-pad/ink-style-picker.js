import mapValues from 'lodash/mapValues';
import once from 'lodash/once';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Notice } from '../../components/notice';
import { DEFAULT_INK, INK_STYLES } from '../../model/ink-styles';
import { traceStrokes } from '../../model/signatures';
import { selectLockedInkStyleIds } from '../../state/ink-settings';
import { buildSampleStrokes } from './sample-strokes';
import { SampleTiles } from './sample-tiles';

const getSampleOutlines = once(() => {
  const strokes = buildSampleStrokes({ loopCount: 2, loopWidth: 46, loopHeight: 54 });
  return mapValues(INK_STYLES, (_style, styleId) =>
    traceStrokes(strokes, { ...DEFAULT_INK, styleId }),
  );
});

/** Anyone can choose any style. The caller checks the Pro gate before it keeps the choice. */
export function InkStylePicker({ ink, onChange }) {
  const { t } = useTranslation();
  const lockedStyleIds = useSelector(selectLockedInkStyleIds);
  const isLocked = styleId => lockedStyleIds.includes(styleId);
  const getName = styleId => t(`signatures.inkStyles.names.${styleId}`);
  const options = Object.entries(getSampleOutlines()).map(([id, outline]) => ({
    id,
    outline,
    label: isLocked(id) ? t('signatures.inkStyles.proName', { name: getName(id) }) : getName(id),
    caption: getName(id),
    hasProBadge: isLocked(id),
  }));
  return (
    <>
      <SampleTiles
        label={t('signatures.inkStyles.title')}
        options={options}
        selectedId={ink.styleId}
        color={ink.color}
        minTileWidth={60}
        onSelect={styleId => onChange({ ...ink, styleId })}
      />
      {isLocked(ink.styleId) && (
        <Notice
          icon="eye-outline"
          message={t('signatures.inkStyles.previewNotice', { name: getName(ink.styleId) })}
        />
      )}
    </>
  );
}
