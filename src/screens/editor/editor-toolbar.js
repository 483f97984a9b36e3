import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { ActionBar, ActionBarItem } from '../../components/action-bar';
import { PLACEMENT_TOOLS } from '../../model/placement-tools';
import { insertTextInView } from '../../state/editor-placement-edits';
import { finishEditing, selectActiveTool, toolActivated } from '../../state/editor-slice';
import { selectIsProOwned } from '../../state/entitlement-slice';
import { DetailsSheet } from '../my-details/details-sheet';
import { useEnsureEditable } from '../sign-together/use-ensure-editable';
import { TOOL_ICONS } from './tool-icons';
import { ToolOptions } from './tool-options';

const MAIN_TOOLS = ['text', 'date', 'check', 'cross', 'signature', 'details'];
const MORE_TOOLS = ['initials', 'line', 'stamp', 'detected', 'fields', 'pages', 'together'];
const PRO_TOOLS = ['stamp', 'detected'];
const SIGNING_TOOLS = ['signature', 'initials'];

// A frozen document can still be read in Fields and resumed in Together. Signing asks for itself.
const UNGUARDED_TOOLS = ['fields', 'together', ...SIGNING_TOOLS];

const ROUTES_BY_TOOL = {
  stamp: 'Stamps',
  detected: 'DetectFields',
  fields: 'Fields',
  pages: 'Pages',
  together: 'SignTogether',
};

/** onSign receives `{ kind }`. */
export function EditorToolbar({ onSign }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const ensureEditable = useEnsureEditable();
  const activeTool = useSelector(selectActiveTool);
  const isProOwned = useSelector(selectIsProOwned);
  const [isExpanded, setIsExpanded] = useState(false);
  const [areOptionsOpen, setAreOptionsOpen] = useState(false);
  const [isDetailsOpen, setIsDetailsOpen] = useState(false);

  /** The first press activates tool, the second opens its options and the third deactivates it. */
  function pressPlacementTool(tool) {
    const opensOptions = tool === activeTool && !areOptionsOpen;
    setAreOptionsOpen(opensOptions);
    dispatch(toolActivated(tool !== activeTool || opensOptions ? tool : null));
  }

  async function pressTool(tool) {
    if (!UNGUARDED_TOOLS.includes(tool) && !(await ensureEditable())) {
      return;
    }
    if (PLACEMENT_TOOLS.includes(tool)) {
      pressPlacementTool(tool);
      return;
    }
    dispatch(finishEditing());
    if (SIGNING_TOOLS.includes(tool)) {
      onSign({ kind: tool });
    } else if (tool === 'details') {
      setIsDetailsOpen(true);
    } else {
      navigation.navigate(ROUTES_BY_TOOL[tool]);
    }
  }

  const renderTool = tool => (
    <ActionBarItem
      key={tool}
      icon={TOOL_ICONS[tool]}
      label={t(`editor.tools.${tool}`)}
      isActive={tool === activeTool}
      hasProBadge={!isProOwned && PRO_TOOLS.includes(tool)}
      onPress={() => pressTool(tool)}
      testID={`${tool}-tool`}
    />
  );

  return (
    <>
      <ActionBar role="toolbar">
        {MAIN_TOOLS.map(renderTool)}
        <ActionBarItem
          icon={isExpanded ? 'chevron-up' : 'chevron-down'}
          label={t('editor.tools.more')}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          testID="more-tool"
        />
      </ActionBar>
      {isExpanded && <ActionBar role="toolbar">{MORE_TOOLS.map(renderTool)}</ActionBar>}
      {areOptionsOpen && activeTool && <ToolOptions key={activeTool} tool={activeTool} />}
      <DetailsSheet
        isOpen={isDetailsOpen}
        onClose={() => setIsDetailsOpen(false)}
        onChoose={({ value }) => dispatch(insertTextInView(value))}
      />
    </>
  );
}
