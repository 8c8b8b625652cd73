.settings {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(280px, 1fr));
  gap: 12px 16px;
  padding-top: 16px;
  border-top: 1px solid var(--border);
}

.settings :global(.ant-form-item) {
  min-width: 0;
  margin-bottom: 0;
}

.layout {
  grid-column: 1 / -1;
}
