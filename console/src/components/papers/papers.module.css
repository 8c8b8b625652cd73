.fields {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(130px, 1fr));
  column-gap: 12px;
}

.wideField {
  grid-column: span 2;
}

.questions {
  margin: 0;
  padding: 0;
  list-style: none;
}

.question {
  display: grid;
  grid-template-columns: 28px minmax(0, 1fr) 80px auto;
  align-items: center;
  gap: 12px;
  padding: 8px 0;
  border-top: 1px solid var(--border);
}

.number {
  font-weight: 600;
  font-variant-numeric: tabular-nums;
}

.alertList {
  margin: 0;
  padding-inline-start: 18px;
}
