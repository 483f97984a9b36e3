import { useDispatch } from 'react-redux';
import { updateSettings } from '../state/settings-slice';
import { useDialogs } from './dialog-provider';

/** Returns saveSettings(changes), which returns whether they were stored and explains it if not. */
export function useSettingsUpdate() {
  const dispatch = useDispatch();
  const { showError } = useDialogs();
  return function saveSettings(changes) {
    try {
      dispatch(updateSettings(changes));
      return true;
    } catch (error) {
      showError(error);
      return false;
    }
  };
}
