.layout {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: center;
  gap: 24px;
}

.fields {
  display: grid;
  min-width: 0;
  flex: 1 1 440px;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
}

.fields :global(.ant-form-item):last-child {
  margin-bottom: 0;
}

.details {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  column-gap: 16px;
}

.key {
  width: 44px;
  height: 36px;
  flex: none;
  align-items: center;
  font-weight: 600;
}

.blank,
.quote {
  padding: 12px;
  border-radius: 12px;
  background: var(--background);
}

.quote {
  max-height: 200px;
  overflow-y: auto;
}

.members {
  margin: 0;
  padding: 0;
  list-style: none;
}

.members li {
  display: grid;
  grid-template-columns: 24px minmax(0, 1fr) auto;
  align-items: center;
  gap: 8px;
  padding: 8px 12px;
  border-radius: 8px;
}

.members li[aria-current='true'] {
  background: var(--primarySoft);
}

.comparison {
  display: grid;
  grid-auto-columns: minmax(0, 1fr);
  grid-auto-flow: column;
  gap: 8px;
  margin-top: 6px;
}

.comparison > div {
  max-height: 260px;
  padding: 10px 12px;
  border-radius: 8px;
  overflow-y: auto;
}

.sideLabel {
  font-size: 12px;
  font-weight: 600;
}

.sideText {
  color: var(--text);
}
