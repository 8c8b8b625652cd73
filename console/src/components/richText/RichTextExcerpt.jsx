import { parseRichText } from '@ashore/common/richText/parseRichText.js';
import { memo } from 'react';
import { Inlines } from './Inlines';
import styles from './RichText.module.css';

const maxBlockCount = 4;
const ellipsis = { type: 'text', text: '…' };
const space = { type: 'text', text: ' ' };

function listBlockInlines(block) {
  if (block.type === 'paragraph') return block.inlines;
  if (block.type === 'code') return block.code ? [{ type: 'text', text: block.code }] : [];
  if (block.type === 'table') return [ellipsis];
  return [block];
}

/** A table's ellipsis has no space before it, so that it never starts a line. */
function joinBlocks(blocks) {
  return blocks.flatMap((block, index) => {
    const inlines = listBlockInlines(block);
    return index === 0 || block.type === 'table' ? inlines : [space, ...inlines];
  });
}

/** The first two lines of rich text, for a table row. */
export const RichTextExcerpt = memo(function RichTextExcerpt({ text }) {
  const blocks = parseRichText(text).slice(0, maxBlockCount);
  return (
    <span className={styles.excerpt}>
      <Inlines inlines={joinBlocks(blocks)} />
    </span>
  );
});
