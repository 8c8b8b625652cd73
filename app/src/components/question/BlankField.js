import { useImperativeHandle, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles';
import { TextField } from '../ui';
import { SymbolRow } from './SymbolRow';

const maxBlankLength = 200;
// Not \s: iOS separates the syllables of unfinished pinyin with U+2006, and editing that text
// would cancel the composition.
const typedSpaces = /[ \u00a0\u3000]/g;

/** One blank. `onNext` moves to the following blank; the last one has none. */
export function BlankField({
  ref,
  label,
  text,
  isMaths,
  isActive,
  onChangeText,
  onFocusField,
  onNext,
}) {
  const { t } = useTranslation('question');
  const fieldRef = useRef(null);
  const inputRef = useRef(null);
  const selectionRef = useRef(null);
  // Set only after a symbol is inserted: a selection that is always controlled fights the keyboard.
  const [forcedSelection, setForcedSelection] = useState();
  useImperativeHandle(ref, () => ({ focus: () => inputRef.current.focus() }));

  function handleChangeText(value) {
    setForcedSelection(undefined);
    onChangeText(isMaths ? value.replace(typedSpaces, '') : value);
  }

  function handleSelectionChange(event) {
    selectionRef.current = event.nativeEvent.selection;
    setForcedSelection(undefined);
  }

  function insertSymbol(symbol) {
    if (text.length >= maxBlankLength) return;
    const { start, end } = selectionRef.current ?? { start: text.length, end: text.length };
    const textToCursor = text.slice(0, start) + symbol;
    inputRef.current.focus();
    selectionRef.current = { start: textToCursor.length, end: textToCursor.length };
    setForcedSelection(selectionRef.current);
    onChangeText(textToCursor + text.slice(end));
  }

  return (
    <View ref={fieldRef} collapsable={false} style={styles.field}>
      <TextField
        ref={inputRef}
        label={label}
        placeholder={t('blankPlaceholder')}
        value={text}
        selection={forcedSelection}
        maxLength={maxBlankLength}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        returnKeyType={onNext ? 'next' : 'done'}
        submitBehavior={onNext ? 'submit' : 'blurAndSubmit'}
        onChangeText={handleChangeText}
        onSelectionChange={handleSelectionChange}
        onSubmitEditing={onNext}
        onFocus={() => onFocusField(fieldRef.current)}
      />
      {isMaths && isActive && <SymbolRow onInsert={insertSymbol} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
});
