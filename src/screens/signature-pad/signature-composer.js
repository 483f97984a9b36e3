import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionBar, ActionBarItem } from '../../components/action-bar';
import { Button } from '../../components/button';
import { useDialogs } from '../../components/dialog-provider';
import { Header, HeaderTextButton } from '../../components/header';
import { Screen } from '../../components/screen';
import { useBackHandler } from '../../components/use-back-handler';
import { createSignature, traceStrokes } from '../../model/signatures';
import { ComposerLayout } from './composer-layout';
import { DrawingPad } from './drawing-pad';
import { InkControls } from './ink-controls';
import { InkStylePicker } from './ink-style-picker';
import { FontPicker, TypedNameField, TypedNamePreview } from './typed-name';
import { useTypedName } from './use-typed-name';
import { WidePad } from './wide-pad';

const ICONS_BY_SOURCE = { drawn: 'draw', typed: 'keyboard-outline' };
const TYPED_PREVIEW_HEIGHT = 128;
// Initials shrink more than a signature when they are placed, so they are drawn with wider ink.
const INK_WIDTH_FACTORS = { signature: 1, initials: 1.5 };

/**
 * A full screen on which a signature is drawn or typed. It stores nothing and opens no other
 * screen, so a guest can use it. leading goes above the pad and children below the ink controls.
 * drawing is the result of useDrawing. onSubmit receives the signature and its ink.
 */
export function SignatureComposer({
  title,
  kind,
  drawing,
  initialName,
  initialInk,
  hasInkStyles = false,
  submitLabel,
  isBusy,
  leading,
  onSubmit,
  onCancel,
  children,
}) {
  const [source, setSource] = useState('drawn');
  const [ink, setInk] = useState(initialInk);
  const [isWide, setIsWide] = useState(false);
  const isDrawn = source === 'drawn';
  const padInk = { ...ink, width: ink.width * INK_WIDTH_FACTORS[kind] };
  const typedName = useTypedName({ kind, initialName, isEnabled: !isDrawn });

  function submitSignature() {
    const outline = isDrawn
      ? traceStrokes(drawing.strokes, padInk)
      : typedName.selectedSample.outline;
    onSubmit(createSignature({ kind, source, outline, ink }), ink);
  }

  const renderPad = style =>
    isDrawn ? (
      <DrawingPad drawing={drawing} ink={padInk} onWiden={() => setIsWide(true)} style={style} />
    ) : (
      <TypedNamePreview typedName={typedName} color={ink.color} style={style} />
    );

  if (isWide) {
    return <WidePad drawing={drawing} ink={padInk} onClose={() => setIsWide(false)} />;
  }
  return (
    <Screen testID="signature-composer">
      <Header
        title={title}
        left={<CancelButton hasDrawing={!drawing.isEmpty} onCancel={onCancel} />}
      />
      <ComposerLayout
        tabs={<SourceTabs source={source} onChange={setSource} />}
        leading={
          <>
            {leading}
            {!isDrawn && <TypedNameField kind={kind} typedName={typedName} />}
          </>
        }
        renderPad={renderPad}
        padHeight={isDrawn ? undefined : TYPED_PREVIEW_HEIGHT}
        footer={
          <Button
            testID="submit-signature"
            label={submitLabel}
            isBusy={isBusy}
            isDisabled={isDrawn ? drawing.isEmpty : !typedName.selectedSample}
            onPress={submitSignature}
          />
        }
      >
        {!isDrawn && <FontPicker typedName={typedName} color={ink.color} />}
        <InkControls ink={ink} hasWidthSlider={isDrawn} onChange={setInk} />
        {isDrawn && hasInkStyles && <InkStylePicker ink={ink} onChange={setInk} />}
        {children}
      </ComposerLayout>
    </Screen>
  );
}

function SourceTabs({ source, onChange }) {
  const { t } = useTranslation();
  return (
    <ActionBar role="tablist">
      {Object.entries(ICONS_BY_SOURCE).map(([tabSource, icon]) => (
        <ActionBarItem
          key={tabSource}
          role="tab"
          icon={icon}
          label={t(`signatures.pad.sources.${tabSource}`)}
          isActive={tabSource === source}
          onPress={() => onChange(tabSource)}
        />
      ))}
    </ActionBar>
  );
}

export function describeDiscardQuestion(t) {
  return {
    title: t('signatures.discard.title'),
    message: t('signatures.discard.message'),
    cancelLabel: t('signatures.discard.keep'),
    confirmLabel: t('common.discard'),
    isDestructive: true,
  };
}

/** Asks before a drawing is lost. Android Back does the same. */
function CancelButton({ hasDrawing, onCancel }) {
  const { t } = useTranslation();
  const { askConfirmation } = useDialogs();

  async function requestCancel() {
    if (!hasDrawing || (await askConfirmation(describeDiscardQuestion(t)))) {
      onCancel();
    }
  }

  useBackHandler(useIsFocused(), requestCancel);
  return <HeaderTextButton label={t('common.cancel')} onPress={requestCancel} />;
}
