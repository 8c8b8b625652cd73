import { QuestionPreview } from './QuestionPreview';

const cardStyle = { maxWidth: 560, padding: 16, borderRadius: 12, background: 'var(--card)' };

/** Returns Table's `expandable` prop, with which a row opens into the preview of `getContent(row)`. */
export function createPreviewExpander(getContent) {
  return {
    columnWidth: 40,
    expandedRowRender: (row) => (
      <div style={cardStyle}>
        <QuestionPreview content={getContent(row)} />
      </div>
    ),
  };
}
