import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useStore } from 'react-redux';
import { selectTextInputs } from '../../state/editor-inputs';

/** Moves the keyboard between the list's native text inputs, which register themselves. */
export function useTextInputFocus() {
  const store = useStore();
  const { language } = useTranslation().i18n;
  return useMemo(() => {
    const textInputsById = new Map();

    function focusTextInput(input) {
      const textInput = textInputsById.get(input?.id);
      if (textInput) {
        textInput.focus();
      } else {
        Keyboard.dismiss();
      }
    }

    return {
      focusTextInput,
      focusNextTextInput(input) {
        const inputs = selectTextInputs(store.getState(), language);
        focusTextInput(inputs[inputs.indexOf(input) + 1]);
      },
      registerTextInput(input, textInput) {
        textInputsById.set(input.id, textInput);
      },
    };
  }, [store, language]);
}
