.cover {
  display: grid;
  flex: none;
  place-content: center;
  aspect-ratio: 16 / 9;
  object-fit: cover;
  border-radius: 8px;
}

.summary {
  display: flex;
  flex-wrap: wrap;
  align-items: start;
  gap: 24px;
}

.summaryText {
  display: grid;
  flex: 1 1 360px;
  gap: 16px;
  overflow-wrap: anywhere;
}

.properties {
  display: flex;
  flex-wrap: wrap;
  gap: 12px 40px;
  margin: 0;
}

.properties dt {
  color: var(--textMuted);
  font-size: 12px;
}

.properties dd {
  margin: 2px 0 0;
  font-weight: 600;
}

.fieldRow {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(130px, 1fr));
  column-gap: 16px;
}

.fieldRow :global(.ant-picker) {
  width: 100%;
}
