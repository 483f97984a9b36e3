import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../services/services-context';

const MAX_FAILED_PROMPT_COUNT = 3;

/**
 * Returns authenticateOwner(promptMessage, { prefersPasscode }), which resolves with whether the
 * phone's owner is present. After three failed prompts or a lockout it asks for the passcode. A
 * phone without a screen lock passes, so removing that lock never locks the user out.
 */
export function useAuthentication() {
  const { t } = useTranslation();
  const { authenticator } = useServices();
  const failedPromptCountRef = useRef(0);

  async function showPrompts(prompt, prefersPasscode) {
    if (prefersPasscode || failedPromptCountRef.current >= MAX_FAILED_PROMPT_COUNT) {
      return authenticator.authenticateWithPasscode(prompt);
    }
    const result = await authenticator.authenticateUser(prompt);
    if (result === 'success') {
      return result;
    }
    failedPromptCountRef.current += 1;
    const needsPasscode =
      result === 'locked-out' || failedPromptCountRef.current >= MAX_FAILED_PROMPT_COUNT;
    return needsPasscode ? authenticator.authenticateWithPasscode(prompt) : result;
  }

  return async function authenticateOwner(promptMessage, { prefersPasscode = false } = {}) {
    const { hasDeviceLock } = await authenticator.getCapabilities();
    const prompt = { promptMessage, cancelLabel: t('common.cancel') };
    const isOwner = !hasDeviceLock || (await showPrompts(prompt, prefersPasscode)) === 'success';
    if (isOwner) {
      failedPromptCountRef.current = 0;
    }
    return isOwner;
  };
}
