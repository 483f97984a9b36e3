import { useIsFocused } from '@react-navigation/native';
import { Header, HeaderBackButton } from './header';
import { useBackHandler } from './use-back-handler';

/** The header of a step inside a screen. Back leaves the step and not the screen. */
export function StepHeader({ title, onBack }) {
  useBackHandler(useIsFocused(), onBack);
  return <Header title={title} left={<HeaderBackButton onPress={onBack} />} />;
}
