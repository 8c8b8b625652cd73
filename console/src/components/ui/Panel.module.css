.panel {
  min-width: 0;
  border-radius: 12px;
  background: var(--card);
  box-shadow: 0 1px 4px var(--shadow);
}

.header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  padding: 20px 24px 0;
}

.title {
  font-size: 17px;
  font-weight: 700;
  line-height: 24px;
}

.description {
  color: var(--textMuted);
}

.body {
  padding: 20px 24px;
}

.flushBody {
  padding: 8px;
}
