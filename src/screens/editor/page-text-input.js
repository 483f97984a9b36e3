import { colord } from 'colord';
import uniq from 'lodash/uniq';
import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import { ScaledBox } from '../../canvas/page-anchor';
import { useViewport } from '../../canvas/viewport-context';
import { PAGE_FONT_NAME } from '../../fonts/font-files';
import { ASCENT, measureText } from '../../fonts/page-font-metrics';
import { getTextEndRect } from '../../model/text-editing';
import { getBoxBounds } from '../../page-layout/box-geometry';
import { useTheme } from '../../theme/theme-context';
import { getEnterKeyHint, getKeyboardProps } from './text-input-options';
import { useInputLabel, useInputNavigation } from './use-input-navigation';
import { useTextEditing, useTextEntry } from './use-text-editing';

// The input always has this font size, which Android need not round, and its box is scaled instead.
const INPUT_FONT_SIZE = 16;

// Focusing zooms until the text has a size in this range, in screen points.
const READABLE_FONT_SIZES = [16, 24];
const FIELD_PADDING_POINTS = 2;

// Android takes a fully transparent text color for no color.
const INVISIBLE_ALPHA = 0.01;

/** Zooms to the text when it gains focus or the keyboard resizes the viewport, then follows its end. */
function useCaretInView(editing) {
  const { revealRect, bounds } = useViewport();
  const { pageId, text } = editing;
  const previousTextRef = useRef(text);

  const revealEnd = useEffectEvent(() => revealRect({ pageId, rect: getTextEndRect(editing) }));
  const revealBox = useEffectEvent(() => {
    const scaleRange = READABLE_FONT_SIZES.map(size => size / editing.preferredFontSize);
    revealRect({ pageId, rect: getBoxBounds(editing.box), scaleRange });
  });

  useEffect(() => {
    revealBox();
    revealEnd();
  }, [bounds]);

  useEffect(() => {
    const previousText = previousTextRef.current;
    previousTextRef.current = text;
    if (text.startsWith(previousText) || previousText.startsWith(text)) {
      revealEnd();
    }
  }, [text]);
}

/** The canvas draws a comb's characters. The input's own are invisible, and spaced to place the caret. */
function getCombStyle({ input, text, box, shape }, layoutScale) {
  const cellWidth = (box.width / input.field.maxLength) * layoutScale;
  const averageWidth = measureText(text, INPUT_FONT_SIZE) / Math.max(1, text.length);
  return {
    color: colord(shape.color).alpha(INVISIBLE_ALPHA).toRgbString(),
    letterSpacing: Math.max(0, cellWidth - averageWidth),
  };
}

function getTextStyle(editing, layoutScale) {
  const { input, widget, shape, isMultiline } = editing;
  const style = { textAlign: widget?.alignment, textAlignVertical: isMultiline ? 'top' : 'center' };
  if (input?.field.isComb) {
    return { ...style, ...getCombStyle(editing, layoutScale) };
  }
  const paddingHorizontal = input ? FIELD_PADDING_POINTS * layoutScale : 0;
  const paddingTop = isMultiline ? (shape.runs[0].y - ASCENT * shape.fontSize) * layoutScale : 0;
  return { ...style, color: shape.color, paddingHorizontal, paddingTop };
}

function FocusedTextInput({ focus, editing, isCurrent, onFocus }) {
  const { t } = useTranslation();
  const { colors, colorScheme } = useTheme();
  const { camera, framesByPageId } = useViewport();
  const { input, isMultiline } = editing;
  const { typeText } = useTextEntry(focus, editing);
  const { focusNext, hasNext } = useInputNavigation(input);
  const label = useInputLabel(input) ?? t('editor.tools.text');
  const keyboardProps = useMemo(() => getKeyboardProps(input), [input]);
  const layoutScale = INPUT_FONT_SIZE / editing.shape.fontSize;
  useCaretInView(editing);

  return (
    <ScaledBox
      aria-hidden={!isCurrent}
      camera={camera}
      frame={framesByPageId[editing.pageId]}
      box={editing.box}
      layoutScale={layoutScale}
      style={[!input && { backgroundColor: colors.paperFocusTint }, !isCurrent && styles.hidden]}
    >
      <TextInput
        aria-label={label}
        autoFocus
        allowFontScaling={false}
        disableFullscreenUI
        enterKeyHint={getEnterKeyHint({
          isMultiline,
          hasNext,
          inputMode: keyboardProps.inputMode,
        })}
        keyboardAppearance={colorScheme}
        multiline={isMultiline}
        secureTextEntry={input?.field.isPassword}
        cursorColor={colors.paperAccent}
        submitBehavior={isMultiline ? 'newline' : 'submit'}
        value={editing.text}
        onChangeText={typeText}
        onFocus={onFocus}
        onSubmitEditing={isMultiline ? undefined : focusNext}
        style={[styles.input, getTextStyle(editing, layoutScale)]}
        testID={isCurrent ? 'page-text-input' : undefined}
        {...keyboardProps}
      />
    </ScaledBox>
  );
}

function TextInputSlot(props) {
  const editing = useTextEditing(props.focus);
  return editing && <FocusedTextInput editing={editing} {...props} />;
}

/** The native input over the focused field or placed text. */
export function PageTextInput({ focus }) {
  // Unmounting a focused input drops the keyboard, so it stays until its successor has the focus.
  const [keyboardOwner, setKeyboardOwner] = useState(focus);
  return uniq([keyboardOwner, focus]).map(slotFocus => (
    <TextInputSlot
      key={slotFocus.id}
      focus={slotFocus}
      isCurrent={slotFocus === focus}
      onFocus={() => setKeyboardOwner(slotFocus)}
    />
  ));
}

const styles = StyleSheet.create({
  hidden: { opacity: 0 },
  input: {
    width: '100%',
    height: '100%',
    padding: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
    fontFamily: PAGE_FONT_NAME,
    fontSize: INPUT_FONT_SIZE,
    includeFontPadding: false,
  },
});
