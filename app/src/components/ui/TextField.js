import { useState } from 'react';
import { TextInput } from 'react-native';
import { createThemedStyles, maxFontScale, typography, useFontScale, useTheme } from '../../styles';
import { Field, useFieldBoxStyles } from './Field';

const multilineLineCount = 3;
const multilineExtraHeight = 54;

/** A labelled text input. Other props, `ref` included, go to the TextInput. */
export function TextField({ label, error, hint, style, inputStyle, onFocus, onBlur, ...props }) {
  const styles = useStyles();
  const boxStyles = useFieldBoxStyles();
  const { colors, name: themeName } = useTheme();
  const lineHeight = typography.input.lineHeight * useFontScale();
  const multilineHeight = multilineExtraHeight + multilineLineCount * lineHeight;
  const [isFocused, setIsFocused] = useState(false);

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <Field label={label} error={error} hint={hint} style={style}>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textMuted}
        keyboardAppearance={themeName}
        maxFontSizeMultiplier={maxFontScale}
        onFocus={handleFocus}
        onBlur={handleBlur}
        style={[
          boxStyles.box,
          styles.input,
          props.multiline && [styles.multiline, { minHeight: multilineHeight }],
          isFocused && boxStyles.focused,
          Boolean(error) && boxStyles.invalid,
          inputStyle,
        ]}
        {...props}
      />
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // No lineHeight: on iOS it shifts the text of a single-line input off centre.
  input: {
    fontFamily: typography.input.fontFamily,
    fontSize: typography.input.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { textAlignVertical: 'top' },
}));
