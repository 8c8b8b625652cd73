import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles';
import { ClozeBlank } from './ClozeBlank';
import { Formula } from './Formula';
import { InlineText } from './InlineText';
import { SideScroller } from './SideScroller';
import { estimateWidth } from './inlineMetrics';

/** Inline nodes that stay on one line. Wider than `maxWidth`, they scroll on a line of their own. */
export function UnbreakableRun({ inlines, format, maxWidth }) {
  function renderInline(inline, index) {
    if (inline.type === 'formula') return <Formula key={index} node={inline} format={format} />;
    if (inline.type === 'cloze') return <ClozeBlank key={index} number={inline.number} />;
    return <InlineText key={index} text={inline.text ?? inline.alt} format={format} />;
  }

  const hasFormula = inlines.some((inline) => inline.type === 'formula');
  if (hasFormula && estimateWidth(inlines, format) > maxWidth) {
    return (
      <SideScroller testID="wide-formula" contentContainerStyle={[styles.run, styles.scrolledRun]}>
        {inlines.map(renderInline)}
      </SideScroller>
    );
  }
  if (inlines.length === 1) return renderInline(inlines[0]);
  return <View style={styles.run}>{inlines.map(renderInline)}</View>;
}

const styles = StyleSheet.create({
  run: { flexDirection: 'row', alignItems: 'baseline' },
  scrolledRun: { paddingVertical: spacing.xs, paddingHorizontal: 2 },
});
