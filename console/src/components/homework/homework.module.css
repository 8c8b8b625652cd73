.fieldRow {
  display: grid;
  grid-template-columns: minmax(0, 2fr) minmax(0, 1fr);
  gap: 16px;
}

.chosenList {
  max-height: 300px;
  margin: 0;
  padding: 0;
  overflow-y: auto;
  border: 1px solid var(--border);
  border-radius: 10px;
}

.chosenQuestion {
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 6px 6px 6px 14px;
}

.chosenQuestion + .chosenQuestion {
  border-top: 1px solid var(--border);
}

.excerpt {
  flex: 1;
  min-width: 0;
}

.answerColumns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(340px, 100%), 1fr));
  align-items: start;
  gap: 24px;
}

.response {
  padding: 14px;
  border-radius: 12px;
  background: var(--background);
}

.response p {
  margin: 4px 0 8px;
  font-size: 15px;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
