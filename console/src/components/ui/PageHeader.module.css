.header {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-end;
  justify-content: space-between;
  gap: 12px 24px;
  margin-bottom: 8px;
}

.text {
  display: grid;
  flex: 1 1 320px;
  justify-items: start;
  gap: 4px;
}

.parent {
  font-weight: 600;
}

.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}

.title {
  font-size: 26px;
  font-weight: 700;
  line-height: 32px;
  overflow-wrap: anywhere;
}

.description {
  color: var(--textMuted);
}
