import { splitAtLineBreaks } from '@ashore/common/richText/splitAtLineBreaks';
import { StyleSheet, View } from 'react-native';

import { Text } from '../ui';
import { UnbreakableRun } from './UnbreakableRun';
import { describeInline, replaceFailedFormulas, splitWideFormulas } from './inlineMetrics';

/**
 * A view nested in a Text cannot be aligned to the baseline, so a paragraph that holds formulas
 * or blanks is a wrapping row of short runs. A screen reader gets it as one sentence.
 */
export function Paragraph({ inlines: parsedInlines, isCentered = false, format, maxWidth }) {
  const inlines = replaceFailedFormulas(parsedInlines, format);
  const description = inlines.map((inline) => describeInline(inline, format)).join('');

  if (inlines.every((inline) => inline.type === 'text')) {
    return (
      <Text color={format.color} lineBreakStrategyIOS="standard" style={format.textStyle}>
        {description}
      </Text>
    );
  }
  return (
    <View accessible role="group" aria-label={description}>
      <View aria-hidden style={[styles.lines, isCentered && styles.centered]}>
        {splitAtLineBreaks(splitWideFormulas(inlines, format, maxWidth)).map((run, index) => (
          <UnbreakableRun key={index} inlines={run} format={format} maxWidth={maxWidth} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline' },
  centered: { justifyContent: 'center' },
});
