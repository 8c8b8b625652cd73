import { parseRichText } from '@ashore/common/richText/parseRichText';
import { memo, useMemo, useState } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';

import { spacing } from '../../styles';
import { CodeListing } from './CodeListing';
import { Figure } from './Figure';
import { Paragraph } from './Paragraph';
import { Table } from './Table';
import { useTextFormat } from './useTextFormat';

/**
 * Shows a stem, option, passage or explanation: text with formulas, figures, code and tables.
 * It takes the width that its parent gives it, so in a row it needs `flex: 1`.
 *
 * @param {object} props
 * @param {string} props.text
 * @param {'stem' | 'option' | 'passage' | 'body'} [props.variant]
 * @param {string} [props.color] A colour token.
 */
export const RichText = memo(function RichText({ text, variant = 'body', color = 'text', style }) {
  const blocks = useMemo(() => parseRichText(text), [text]);
  const format = useTextFormat(variant, color);
  const windowWidth = useWindowDimensions().width;
  const [measuredWidth, setMeasuredWidth] = useState(0);
  const maxWidth = measuredWidth || windowWidth - 2 * spacing.lg;

  function renderBlock(block, index) {
    switch (block.type) {
      case 'figure':
        return <Figure key={`${index}/${block.name}`} {...block} maxWidth={maxWidth} />;
      case 'code':
        return <CodeListing key={index} code={block.code} />;
      case 'table':
        return <Table key={index} rows={block.rows} />;
      default:
        return <Paragraph key={index} {...block} format={format} maxWidth={maxWidth} />;
    }
  }

  return (
    <View
      style={[styles.blocks, style]}
      onLayout={(event) => setMeasuredWidth(event.nativeEvent.layout.width)}
    >
      {blocks.map(renderBlock)}
    </View>
  );
});

const styles = StyleSheet.create({
  blocks: { gap: spacing.sm },
});
