import castArray from 'lodash/castArray';
import uniqBy from 'lodash/uniqBy';
import xor from 'lodash/xor';
import { useId, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/button';
import { ListGroup } from '../../components/list-group';
import { Notice } from '../../components/notice';
import { SearchField } from '../../components/search-field';
import { Sheet } from '../../components/sheet';
import { TextField } from '../../components/text-field';
import { cleanTypedText } from '../../model/text-entry';
import { foldText } from '../../model/text-normalization';
import { chooseInputValue } from '../../state/editor-input-edits';
import { selectInputValue } from '../../state/editor-inputs';
import { describeTextProblem } from './describe-text-problem';
import { OptionRow } from './option-row';
import { getKeyboardProps } from './text-input-options';

const MAX_UNSEARCHED_OPTION_COUNT = 10;

function ChoiceOptions({ input, onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const undoGroup = useId();
  const [query, setQuery] = useState('');
  const value = useSelector(state => selectInputValue(state, input));
  const { isMultiSelect, allowsCustomText } = input.field;
  const chosenValues = castArray(value).filter(item => item.trim() !== '');
  const options = uniqBy(input.field.options, 'value').filter(({ label }) => label.trim() !== '');
  const matches = options.filter(option =>
    foldText(`${option.label} ${option.value}`).includes(foldText(query)),
  );

  function chooseAndClose(newValue) {
    dispatch(chooseInputValue(input, newValue));
    onClose();
  }

  function chooseOption(option) {
    if (isMultiSelect) {
      dispatch(chooseInputValue(input, xor(chosenValues, [option.value])));
    } else {
      chooseAndClose(option.value);
    }
  }

  return (
    <>
      {allowsCustomText && !isMultiSelect && (
        <TextField
          label={t('editor.choice.custom')}
          defaultValue={options.some(option => option.value === value) ? '' : value}
          error={describeTextProblem(t, { text: value })}
          onChangeText={text =>
            dispatch(chooseInputValue(input, cleanTypedText(text, input.field), undoGroup))
          }
          onSubmitEditing={onClose}
          enterKeyHint="done"
          {...getKeyboardProps()}
        />
      )}
      {options.length > MAX_UNSEARCHED_OPTION_COUNT && (
        <SearchField label={t('editor.choice.search')} value={query} onChangeText={setQuery} />
      )}
      {matches.length === 0 ? (
        <Notice message={t('editor.choice.noMatches')} />
      ) : (
        <ListGroup>
          {matches.map(option => (
            <OptionRow
              key={option.value}
              role={isMultiSelect ? 'checkbox' : 'radio'}
              label={option.label}
              isSelected={chosenValues.includes(option.value)}
              onPress={() => chooseOption(option)}
            />
          ))}
        </ListGroup>
      )}
      {chosenValues.length > 0 && (
        <Button
          variant="secondary"
          label={t('editor.choice.clear')}
          onPress={() => chooseAndClose(isMultiSelect ? [] : '')}
        />
      )}
    </>
  );
}

/** Returns `{ openChoices(input), choiceSheet }`. Render choiceSheet once. */
export function useChoiceSheet() {
  const [{ input, isOpen }, setState] = useState({ input: null, isOpen: false });
  const closeSheet = () => setState({ input, isOpen: false });
  return {
    openChoices: choiceInput => setState({ input: choiceInput, isOpen: true }),
    choiceSheet: (
      <Sheet isOpen={isOpen} onClose={closeSheet} title={input?.label}>
        {input && <ChoiceOptions input={input} onClose={closeSheet} />}
      </Sheet>
    ),
  };
}
