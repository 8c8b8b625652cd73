import { View } from 'react-native';

import { createThemedStyles, radii, spacing } from '../../styles';
import { Paragraph } from './Paragraph';
import { SideScroller } from './SideScroller';
import { estimateWidth } from './inlineMetrics';
import { useTextFormat } from './useTextFormat';

const maxColumnWidthEm = 13;
const cellPadding = 10;

function getColumnWidths(rows, format) {
  return rows[0].map((_, columnIndex) => {
    const widestCell = Math.max(...rows.map((row) => estimateWidth(row[columnIndex], format)));
    return Math.ceil(Math.min(widestCell, maxColumnWidthEm * format.emSize)) + spacing.xs;
  });
}

/** A pipe table. Its columns fill the width, and it scrolls sideways when they need more. */
export function Table({ rows }) {
  const styles = useStyles();
  const format = useTextFormat('body');
  const columnWidths = getColumnWidths(rows, format);
  return (
    <SideScroller style={styles.frame} contentContainerStyle={styles.fill}>
      <View role="table" style={styles.fill}>
        {rows.map((row, rowIndex) => (
          <View
            key={rowIndex}
            role="row"
            style={[styles.row, rowIndex === 0 ? styles.headerRow : styles.bodyRow]}
          >
            {row.map((inlines, columnIndex) => (
              <View
                key={columnIndex}
                role={rowIndex === 0 ? 'columnheader' : 'cell'}
                style={[styles.cell, { width: columnWidths[columnIndex] + 2 * cellPadding }]}
              >
                <Paragraph inlines={inlines} format={format} maxWidth={columnWidths[columnIndex]} />
              </View>
            ))}
          </View>
        ))}
      </View>
    </SideScroller>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { borderRadius: radii.control, borderWidth: 1, borderColor: colors.border },
  fill: { flexGrow: 1 },
  row: { flexDirection: 'row' },
  headerRow: { backgroundColor: colors.neutralSoft },
  bodyRow: { borderTopWidth: 1, borderTopColor: colors.border },
  cell: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: cellPadding,
    paddingVertical: 6,
  },
}));
