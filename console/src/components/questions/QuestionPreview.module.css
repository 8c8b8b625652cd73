.question {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 10px;
  font-size: 15px;
  line-height: 1.55;
}

.passage,
.feedback {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 8px;
  padding: 14px;
  border-radius: 12px;
  background: var(--background);
}

.passage {
  max-height: 260px;
  overflow-y: auto;
}

.heading {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px 8px;
  color: var(--textMuted);
  font-size: 13px;
}

.stem {
  font-size: 17px;
}

.stem[data-empty='true'] {
  color: var(--textMuted);
}

.option {
  display: grid;
  min-height: 52px;
  grid-template-columns: auto minmax(0, 1fr) auto;
  align-items: center;
  gap: 12px;
  padding: 8px 14px;
  border: 1px solid var(--border);
  border-radius: 12px;
  font-size: 16px;
}

.letter {
  display: grid;
  width: 28px;
  height: 28px;
  border: 1px solid var(--border);
  border-radius: 50%;
  color: var(--textMuted);
  font-size: 13px;
  font-weight: 600;
  place-items: center;
}

.option[data-type='multi'] .letter {
  border-radius: 7px;
}

.option[data-key='true'] {
  border-color: var(--success);
  background: var(--successSoft);
}

.option[data-key='true'] .letter {
  border-color: var(--success);
  background: var(--success);
  color: var(--onPrimary);
}

.option > :global(.anticon),
.verdict {
  color: var(--successText);
  font-weight: 700;
}

.answerField {
  padding: 12px 14px;
  border: 1px solid var(--borderStrong);
  border-radius: 12px;
  color: var(--textMuted);
}

.answerField[data-type='written'] {
  min-height: 120px;
}

.label {
  color: var(--textMuted);
  font-size: 13px;
  font-weight: 600;
}
