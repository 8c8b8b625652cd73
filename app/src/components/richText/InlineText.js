import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '../ui';

const noBreakSpace = '\u00a0';

/** A word or a Chinese character. Memoised, as its paragraph renders again once it is measured. */
export const InlineText = memo(function InlineText({ text, format }) {
  // The platforms disagree on whether a trailing ordinary space has any width.
  return (
    <Text color={format.color} style={[format.textStyle, styles.text]}>
      {text.replaceAll(' ', noBreakSpace)}
    </Text>
  );
});

const styles = StyleSheet.create({
  text: { maxWidth: '100%' },
});
