import { parseRichText } from '@ashore/common/richText/parseRichText.js';
import { memo } from 'react';
import { serverUrl } from '../../api/serverUrl';
import { Inlines } from './Inlines';
import styles from './RichText.module.css';

/**
 * Text as the app parses it (docs/rich-text.md). Stems and options set `isDisplayStyle`;
 * `activeBlank` is the number of the cloze blank to highlight.
 */
export const RichText = memo(function RichText({ text, isDisplayStyle = false, activeBlank }) {
  function renderBlock(block, index) {
    if (block.type === 'code') return <pre key={index}>{block.code}</pre>;
    if (block.type === 'table') return renderTable(block, index);
    if (block.type === 'figure') {
      return <img key={index} src={`${serverUrl}/figures/${block.name}`} alt={block.alt} />;
    }
    return (
      <p key={index} className={block.isCentered ? styles.centered : undefined}>
        <Inlines
          inlines={block.inlines}
          isDisplayStyle={isDisplayStyle || block.isCentered}
          activeBlank={activeBlank}
        />
      </p>
    );
  }

  return <div className={styles.text}>{parseRichText(text).map(renderBlock)}</div>;
});

function renderTable({ rows }, key) {
  return (
    <table key={key}>
      <tbody>
        {rows.map((cells, rowIndex) => {
          const Cell = rowIndex === 0 ? 'th' : 'td';
          return (
            <tr key={rowIndex}>
              {cells.map((inlines, columnIndex) => (
                <Cell key={columnIndex}>
                  <Inlines inlines={inlines} />
                </Cell>
              ))}
            </tr>
          );
        })}
      </tbody>
    </table>
  );
}
