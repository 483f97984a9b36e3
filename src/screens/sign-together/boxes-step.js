import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSharedValue } from 'react-native-reanimated';
import { useDispatch, useSelector } from 'react-redux';
import { PageAnchor } from '../../canvas/page-anchor';
import { SelectionFrame } from '../../canvas/selection-frame';
import { ViewportFooter } from '../../canvas/viewport-footer';
import { ActionBar, ActionBarItem } from '../../components/action-bar';
import { AppText } from '../../components/app-text';
import { Button } from '../../components/button';
import { useDialogs } from '../../components/dialog-provider';
import { Screen } from '../../components/screen';
import { StepHeader } from '../../components/step-header';
import { getLineBox } from '../../model/signature-lines';
import { listBoxesToSign } from '../../model/signer-boxes';
import { listSigners } from '../../model/signing-session';
import { findPageRules } from '../../state/page-analysis';
import { selectUnsignedSignatureLines } from '../../state/signature-lines';
import { createThemedStyles } from '../../theme/theme-context';
import { MAX_BAR_FONT_SCALE, SPACING } from '../../theme/tokens';
import { LinesSheet } from './lines-sheet';
import { SessionViewport } from './session-viewport';
import { SignerPicker } from './signer-picker';
import { useBoxAssignment } from './use-box-assignment';
import { useStartSession } from './use-start-session';

const ICONS_BY_KIND = {
  signature: 'draw',
  initials: 'signature-text',
  date: 'calendar-blank-outline',
};

export function BoxesStep({ draft, onBack }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useDispatch();
  const signers = listSigners(draft);
  const [signerId, setSignerId] = useState(signers[0].id);
  const [kind, setKind] = useState('signature');
  const [isLinesSheetOpen, setIsLinesSheetOpen] = useState(false);
  const [revealRequest, setRevealRequest] = useState(null);
  const signer = signers.find(({ id }) => id === signerId);
  const assignment = useBoxAssignment(draft, signerId);
  const { selectedBox } = assignment;

  function handleTap(tap) {
    assignment.selectOrAddBox(tap, kind);
    return true;
  }

  function toggleAndRevealLine(line) {
    assignment.toggleLine(line);
    setRevealRequest({ pageId: line.pageId, rect: line.rect });
  }

  return (
    <Screen testID="signer-boxes">
      <StepHeader title={t('together.boxes.title')} onBack={onBack} />
      <BoxTools
        kind={kind}
        assignment={assignment}
        onKindChange={setKind}
        onOpenLines={() => setIsLinesSheetOpen(true)}
      />
      <AppText
        variant="caption"
        align="center"
        numberOfLines={3}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.hint}
      >
        {t(`together.boxes.hint.${kind}`, { name: signer.name })}
      </AppText>
      <SessionViewport
        activeSignerId={signerId}
        revealRequest={revealRequest}
        onTap={handleTap}
        onSettle={({ pageId }) => dispatch(findPageRules(pageId))}
      >
        <FreeLines />
        {selectedBox && (
          <BoxHandles
            key={selectedBox.id}
            box={selectedBox}
            onRemove={assignment.removeSelectedBox}
          />
        )}
      </SessionViewport>
      <ViewportFooter
        status={<SignerPicker draft={draft} selectedId={signerId} onSelect={setSignerId} />}
      >
        <StartButton draft={draft} onSignerWithoutBox={setSignerId} />
      </ViewportFooter>
      <LinesSheet
        isOpen={isLinesSheetOpen}
        onClose={() => setIsLinesSheetOpen(false)}
        signer={signer}
        signers={signers}
        onToggleLine={toggleAndRevealLine}
      />
    </Screen>
  );
}

function BoxTools({ kind, assignment, onKindChange, onOpenLines }) {
  const { t } = useTranslation();
  return (
    <ActionBar>
      {Object.entries(ICONS_BY_KIND).map(([toolKind, icon]) => (
        <ActionBarItem
          key={toolKind}
          icon={icon}
          label={t(`together.kinds.${toolKind}`)}
          isActive={toolKind === kind}
          onPress={() => onKindChange(toolKind)}
        />
      ))}
      <ActionBarItem
        icon="format-list-checks"
        label={t('together.boxes.lines')}
        onPress={onOpenLines}
      />
      <ActionBarItem
        role="checkbox"
        aria-label={t('together.boxes.everyPageLabel')}
        aria-checked={assignment.isEveryPageInitialed}
        icon={
          assignment.isEveryPageInitialed
            ? 'checkbox-multiple-marked'
            : 'checkbox-multiple-blank-outline'
        }
        label={t('together.boxes.everyPage')}
        onPress={assignment.toggleInitials}
      />
    </ActionBar>
  );
}

function FreeLines() {
  const styles = useStyles();
  return useSelector(selectUnsignedSignatureLines).map(line => (
    <PageAnchor key={line.id} pageId={line.pageId} box={getLineBox(line)} style={styles.freeLine} />
  ));
}

function BoxHandles({ box, onRemove }) {
  const dragResult = useSharedValue(null);
  return <SelectionFrame placement={box} dragResult={dragResult} onRemove={onRemove} />;
}

function StartButton({ draft, onSignerWithoutBox }) {
  const { t } = useTranslation();
  const { showAlert } = useDialogs();
  const startSession = useStartSession();

  function handlePress() {
    const signer = listSigners(draft).find(({ id }) => listBoxesToSign(draft, id).length === 0);
    if (!signer) {
      startSession();
      return;
    }
    onSignerWithoutBox(signer.id);
    showAlert({
      title: t('together.boxes.noBoxTitle', { name: signer.name }),
      message: t('together.boxes.noBoxMessage'),
    });
  }

  return <Button label={t('together.boxes.start')} onPress={handlePress} />;
}

const useStyles = createThemedStyles(colors => ({
  hint: {
    paddingVertical: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    backgroundColor: colors.surfaceSelected,
  },
  freeLine: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: 3,
    borderColor: colors.paperAccent,
    pointerEvents: 'none',
  },
}));
