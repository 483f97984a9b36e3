import { Header, HeaderBackButton } from '../../components/header';
import { useBackHandler } from '../../components/use-back-handler';

/** The header of a step inside a screen. Back leaves the step and not the screen. */
export function StepHeader({ title, onBack }) {
  useBackHandler(true, onBack);
  return <Header title={title} left={<HeaderBackButton onPress={onBack} />} />;
}
