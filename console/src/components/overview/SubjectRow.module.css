.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 12px;
  margin: 0 16px;
  padding: 12px 0;
}

.row + .row {
  border-top: 1px solid var(--border);
}

.text {
  min-width: 140px;
  flex: 1;
}

.title {
  font-weight: 600;
  line-height: 20px;
}

.row .title a:not(:hover) {
  color: var(--text);
}

.detail {
  color: var(--textMuted);
  font-size: 12px;
}
