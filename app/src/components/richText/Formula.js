import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Path, Rect, Text as SvgText } from 'react-native-svg';

import { useTheme } from '../../styles';
import { formulaScale, typesetFormula } from './inlineMetrics';

const shapeComponents = { path: Path, rect: Rect, line: Line, text: SvgText };
const unitsPerEm = 1000;
// Room for italic overhang, which Svg clips, and between the formulas of adjacent lines.
const padding = 3;

/**
 * A typeset formula. The baseline of a view without text is its bottom edge, so the view covers
 * only the part above the baseline and the drawing hangs into its bottom margin.
 */
export const Formula = memo(function Formula({ node, format }) {
  const { colors } = useTheme();
  const formula = typesetFormula(node, format);
  const emSize = format.emSize * formulaScale;

  // Native Svg truncates fractional sizes, so the view box is derived from whole points.
  const width = Math.ceil(formula.width * emSize);
  const ascent = Math.ceil(formula.ascent * emSize) + padding;
  const depth = Math.ceil(formula.depth * emSize) + padding;
  const size = { width: width + 2 * padding, height: ascent + depth };
  const viewBox = [-padding, -ascent, size.width, size.height]
    .map((length) => (length * unitsPerEm) / emSize)
    .join(' ');

  return (
    <View testID="formula" style={{ width, height: ascent, marginBottom: depth }}>
      <Svg {...size} viewBox={viewBox} color={colors[format.color]} style={styles.drawing}>
        {formula.shapes.map(({ element, attributes, text }, index) => {
          const Shape = shapeComponents[element];
          return (
            <Shape key={index} {...attributes}>
              {text}
            </Shape>
          );
        })}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  drawing: { position: 'absolute', top: 0, left: -padding },
});
