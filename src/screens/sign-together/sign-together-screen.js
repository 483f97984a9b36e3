import { useState } from 'react';
import { useSelector } from 'react-redux';
import { useSwipeBackDisabled } from '../../components/use-swipe-back-disabled';
import { selectDraft } from '../../state/draft-slice';
import { selectIsFrozen } from '../../state/signing-session';
import { BoxesStep } from './boxes-step';
import { NamesStep } from './names-step';
import { SessionSummary } from './session-summary';

/** The owner's side of Sign together: setting a session up, and its status once someone has signed. */
export function SignTogetherScreen() {
  const draft = useSelector(selectDraft);
  const isFrozen = useSelector(selectIsFrozen);
  const [step, setStep] = useState('names');
  useSwipeBackDisabled();

  if (draft === null) {
    return null;
  }
  if (isFrozen) {
    return <SessionSummary draft={draft} />;
  }
  if (step === 'boxes' && draft.signingSession !== null) {
    return <BoxesStep draft={draft} onBack={() => setStep('names')} />;
  }
  return <NamesStep draft={draft} onNext={() => setStep('boxes')} />;
}
