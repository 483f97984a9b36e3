import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch, useStore } from 'react-redux';
import { useToast } from '../../components/toast-provider';
import { isToggleField } from '../../model/input-values';
import { useServices } from '../../services/services-context';
import {
  enterInputText,
  focusInput,
  focusPlacedText,
  formatTodayForInput,
  toggleInput,
} from '../../state/editor-input-edits';
import { buildToolPlacement, insertPlacements } from '../../state/editor-placement-edits';
import { selectSelectedPlacement } from '../../state/editor-selectors';
import {
  finishEditing,
  placementSelected,
  selectActiveTool,
  selectFocus,
} from '../../state/editor-slice';
import { selectLongPressTarget, selectTapTarget } from '../../state/editor-targets';
import { MIN_TOUCH_TARGET } from '../../theme/tokens';
import { useEnsureEditable } from '../sign-together/use-ensure-editable';

const NEAR_MISS_DISTANCE = MIN_TOUCH_TARGET / 2;
const REPEATING_TOOLS = ['check', 'cross'];

/** Returns whether a tap with tool on target fills or edits target instead of adding an item. */
function isToolTarget(tool, target) {
  const field = target?.input?.field;
  if (tool === 'text') {
    return (
      field?.type === 'text' || (target?.type === 'placement' && target.placement.kind === 'text')
    );
  }
  return REPEATING_TOOLS.includes(tool) && Boolean(field) && isToggleField(field);
}

/** Returns the viewport's `{ onTap, onLongPress }`. */
export function usePageTouches({ onChoose, onSign }) {
  const { t, i18n } = useTranslation();
  const { language } = i18n;
  const { haptics } = useServices();
  const dispatch = useDispatch();
  const store = useStore();
  const navigation = useNavigation();
  const showToast = useToast();
  const ensureEditable = useEnsureEditable();

  function activateInput({ input, widget, locationIndex }) {
    if (input.field.type === 'text') {
      dispatch(focusInput(input, locationIndex));
    } else if (input.field.type === 'choice') {
      dispatch(finishEditing());
      onChoose(input);
    } else {
      dispatch(toggleInput(input, widget));
    }
  }

  async function activateTarget(target) {
    if (target.type === 'readOnly') {
      showToast(t('editor.readOnly'));
    } else if (target.type === 'signerBox') {
      dispatch(finishEditing());
      navigation.navigate('SignTogether');
    } else if (target.type === 'signatureLine') {
      onSign(target.line);
    } else if (!(await ensureEditable())) {
      dispatch(finishEditing());
    } else if (target.type === 'input') {
      activateInput(target);
    } else {
      dispatch(placementSelected(target.placement.id));
    }
  }

  function addItem(tool, point) {
    const placement = dispatch(buildToolPlacement({ tool, point, language }));
    if (tool === 'text') {
      dispatch(focusPlacedText(placement));
      return;
    }
    dispatch(insertPlacements([placement]));
    haptics.triggerFeedback('select');
    if (!REPEATING_TOOLS.includes(tool)) {
      dispatch(placementSelected(placement.id));
    }
  }

  /** Returns whether today's date fits in the field. */
  function enterToday(input) {
    const today = dispatch(formatTodayForInput(input, language));
    return input.field.type === 'text' && dispatch(enterInputText(input, today)) !== null;
  }

  async function applyTool(tool, point, target) {
    if (!(await ensureEditable())) {
      return;
    }
    if (tool === 'date' && target?.input && enterToday(target.input)) {
      dispatch(finishEditing());
    } else if (!isToolTarget(tool, target)) {
      addItem(tool, point);
    } else if (target.input) {
      activateInput(target);
    } else {
      dispatch(focusPlacedText(target.placement));
    }
  }

  function handleTap(point) {
    const state = store.getState();
    const tool = selectActiveTool(state);
    const hasSelection = Boolean(selectSelectedPlacement(state));
    const tolerance = tool || hasSelection ? 0 : NEAR_MISS_DISTANCE / point.scale;
    const target = selectTapTarget(state, { point, tolerance, language });
    if (tool) {
      applyTool(tool, point, target);
      return true;
    }
    if (hasSelection || !target) {
      dispatch(finishEditing());
    }
    if (target) {
      activateTarget(target);
    }
    return Boolean(target || hasSelection || selectFocus(state));
  }

  function handleLongPress(point) {
    const tolerance = NEAR_MISS_DISTANCE / point.scale;
    const target = selectLongPressTarget(store.getState(), { point, tolerance });
    if (target) {
      haptics.triggerFeedback('select');
      activateTarget(target);
    }
    return target !== null;
  }

  return { onTap: handleTap, onLongPress: handleLongPress };
}
