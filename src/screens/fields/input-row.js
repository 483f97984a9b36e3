import castArray from 'lodash/castArray';
import uniqBy from 'lodash/uniqBy';
import { memo, useId, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { IconButton } from '../../components/icon-button';
import { ListGroup } from '../../components/list-group';
import { ListRow } from '../../components/list-row';
import { TextField } from '../../components/text-field';
import { isInputRequired } from '../../model/input-values';
import { getCapacity } from '../../model/text-entry';
import { describeWidgetValue } from '../../page-layout/field-shapes';
import { toggleInput, typeInputText } from '../../state/editor-input-edits';
import { selectInputValue } from '../../state/editor-inputs';
import { selectWidgetLabels } from '../../state/page-analysis-slice';
import { describeTextProblem } from '../editor/describe-text-problem';
import { OptionRow } from '../editor/option-row';
import { getEnterKeyHint, getKeyboardProps } from '../editor/text-input-options';
import { useInputLabel } from '../editor/use-input-navigation';

function TextControl({ input, value, label, hint, isFrozen, actions }) {
  const { t, i18n } = useTranslation();
  const dispatch = useDispatch();
  const undoGroup = useId();
  const [isTooLong, setIsTooLong] = useState(false);
  const keyboardProps = useMemo(() => getKeyboardProps(input), [input]);
  const { field, locations } = input;
  const isOverflowing = describeWidgetValue(field, locations[0].widget, value)?.isOverflowing;
  const problem = isTooLong
    ? t('editor.problems.tooLong', { count: getCapacity(input) })
    : describeTextProblem(t, { text: value, input, isOverflowing });

  function changeText(text) {
    const nextInput = dispatch(typeInputText({ input, text, undoGroup, language: i18n.language }));
    setIsTooLong(nextInput === null);
    if (nextInput && nextInput.id !== input.id) {
      actions.focusTextInput(nextInput);
    }
  }

  const singleLineProps = {
    enterKeyHint: getEnterKeyHint({ hasNext: true, inputMode: keyboardProps.inputMode }),
    submitBehavior: 'submit',
    onSubmitEditing: () => actions.focusNextTextInput(input),
  };
  return (
    <TextField
      ref={textInput => actions.registerTextInput(input, textInput)}
      label={label}
      hint={hint}
      error={problem}
      value={value}
      onChangeText={changeText}
      isSecret={field.isPassword}
      readOnly={isFrozen}
      {...(field.isMultiline ? { multiline: true } : singleLineProps)}
      {...keyboardProps}
    />
  );
}

function ToggleControl({ input, value, label, hint, isFrozen }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const labelsByOnState = useSelector(
    state => selectWidgetLabels(state)[input.sourceId]?.[input.field.name],
  );
  const widgets = uniqBy(
    input.locations.map(location => location.widget),
    'onState',
  );
  const isGroup = widgets.length > 1;

  function getOptionLabel({ onState }, index) {
    const optionLabel = input.field.options.find(option => option.value === onState)?.label;
    return (
      labelsByOnState?.[onState] || optionLabel || t('editor.fields.option', { number: index + 1 })
    );
  }

  return (
    <ListGroup
      title={isGroup ? label : undefined}
      footnote={input.exclusiveFields.length > 1 ? undefined : hint}
    >
      {widgets.map((widget, index) => (
        <OptionRow
          key={widget.onState}
          role={isGroup ? 'radio' : 'checkbox'}
          label={isGroup ? getOptionLabel(widget, index) : label}
          isSelected={value === widget.onState}
          isDisabled={isFrozen}
          onPress={() => dispatch(toggleInput(input, widget))}
        />
      ))}
    </ListGroup>
  );
}

function ChoiceControl({ input, value, label, hint, isFrozen, actions }) {
  const { t } = useTranslation();
  const getLabel = item => input.field.options.find(option => option.value === item)?.label ?? item;
  const valueLabel = castArray(value).map(getLabel).join(', ').trim() || t('editor.fields.choose');
  return (
    <ListGroup title={label} footnote={hint}>
      <ListRow
        aria-label={`${label}: ${valueLabel}`}
        label={valueLabel}
        trailingIcon="chevron-down"
        isDisabled={isFrozen}
        onPress={() => actions.openChoices(input)}
      />
    </ListGroup>
  );
}

const CONTROLS_BY_TYPE = {
  text: TextControl,
  checkbox: ToggleControl,
  radio: ToggleControl,
  choice: ChoiceControl,
};

export const InputRow = memo(({ input, isFrozen, actions }) => {
  const { t } = useTranslation();
  const label = useInputLabel(input);
  const value = useSelector(state => selectInputValue(state, input));
  const hint = isInputRequired(input) ? t('editor.fields.required') : undefined;
  const Control = CONTROLS_BY_TYPE[input.field.type];
  return (
    <View style={styles.row}>
      <View style={styles.control}>
        <Control
          input={input}
          value={value}
          label={label}
          hint={hint}
          isFrozen={isFrozen}
          actions={actions}
        />
      </View>
      {input.placementId && (
        <IconButton
          icon="vector-square-edit"
          label={t('editor.fields.adjust', { label })}
          isDisabled={isFrozen}
          onPress={() => actions.adjustItem(input.placementId)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end' },
  control: { flex: 1 },
});
