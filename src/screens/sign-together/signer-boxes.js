import keyBy from 'lodash/keyBy';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { PageAnchor } from '../../canvas/page-anchor';
import { useViewport } from '../../canvas/viewport-context';
import { AppText } from '../../components/app-text';
import { isBoxFilled } from '../../model/signer-boxes';
import { extendBoxUpward } from '../../model/signing-geometry';
import { selectDraft } from '../../state/draft-slice';
import { selectPlacements } from '../../state/editor-selectors';
import { createThemedStyles } from '../../theme/theme-context';
import { getMonogram } from './signer-avatar';

// Tall enough for the caption when a page fits a phone's width.
const MIN_OUTLINE_HEIGHT_POINTS = 26;

/** A child of DocumentViewport that outlines the signers' empty boxes, and highlights one signer's. */
export function SignerBoxes({ activeSignerId }) {
  const { mountedFrames } = useViewport();
  const placements = useSelector(selectPlacements);
  const signersById = keyBy(
    useSelector(state => selectDraft(state)?.signingSession?.signers),
    'id',
  );
  const mountedPageIds = new Set(mountedFrames.map(frame => frame.page.id));
  return placements
    .filter(box => mountedPageIds.has(box.pageId) && signersById[box.signerId] && !isBoxFilled(box))
    .map(box => (
      <SignerBox
        key={box.id}
        box={box}
        name={signersById[box.signerId].name}
        isActive={box.signerId === activeSignerId}
      />
    ));
}

function SignerBox({ box, name, isActive }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const kindName = t(`together.kinds.${box.kind}`);
  const captionsByKind = { signature: name, initials: getMonogram(name), date: kindName };
  return (
    <PageAnchor
      accessible
      role="img"
      aria-label={t('together.boxes.label', { kind: kindName, name })}
      pageId={box.pageId}
      box={extendBoxUpward(box, MIN_OUTLINE_HEIGHT_POINTS)}
      style={[styles.box, isActive && styles.activeBox]}
    >
      <AppText
        weight="semibold"
        color="paperInk"
        numberOfLines={1}
        allowFontScaling={false}
        style={styles.caption}
      >
        {captionsByKind[box.kind]}
      </AppText>
    </PageAnchor>
  );
}

const useStyles = createThemedStyles(colors => ({
  box: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: 3,
    borderColor: colors.paperAccent,
    backgroundColor: colors.paperFieldTint,
    pointerEvents: 'none',
  },
  activeBox: { borderColor: colors.highlight, backgroundColor: colors.paperFocusTint },
  caption: { fontSize: 10, lineHeight: 12, minHeight: 12 },
}));
