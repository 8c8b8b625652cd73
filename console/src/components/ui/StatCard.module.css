.card {
  display: flex;
  gap: 14px;
  padding: 20px;
  border-radius: 12px;
  background: var(--card);
  box-shadow: 0 1px 4px var(--shadow);
}

.label {
  color: var(--textMuted);
  font-weight: 500;
}

.value {
  font-size: 26px;
  font-variant-numeric: tabular-nums;
  font-weight: 700;
  line-height: 34px;
}

.note {
  color: var(--textMuted);
  font-size: 12px;
}
