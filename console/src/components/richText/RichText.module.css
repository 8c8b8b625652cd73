.text {
  display: grid;
  min-width: 0;
  gap: 6px;
  overflow-wrap: anywhere;
}

.text > * {
  overflow: auto hidden;
}

.text img {
  max-width: 100%;
  max-height: 280px;
  border-radius: 8px;
  background: var(--figureBackground);
  justify-self: center;
  overflow: clip;
}

.text pre {
  margin: 0;
  padding: 10px 12px;
  border-radius: 8px;
  background: var(--track);
  font-size: 13px;
}

.text table {
  display: block;
  border-collapse: collapse;
  font-size: 14px;
}

.text :is(th, td) {
  padding: 6px 10px;
  border: 1px solid var(--borderStrong);
  white-space: nowrap;
}

.centered {
  text-align: center;
}

.run {
  display: inline-block;
  white-space: pre;
}

.formula {
  margin-top: 2px;
  font-size: 1.12em;
  overflow: visible;
}

.invalidFormula {
  color: var(--dangerText);
  text-decoration: underline wavy;
}

.cloze {
  display: inline-block;
  min-width: 40px;
  border-bottom: 1px solid currentColor;
  font-weight: 600;
  line-height: 1.3;
  text-align: center;
}

.cloze[data-active='true'] {
  background: var(--primarySoft);
  color: var(--primaryText);
}

.excerpt {
  display: -webkit-box;
  overflow: hidden;
  overflow-wrap: anywhere;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}
