.field {
  margin-bottom: 16px;
}
label {
  display: block;
  margin-bottom: 6px;
  font-weight: 600;
}

/* iOS zooms in on a field whose text is under 16px. */
input {
  width: 100%;
  min-height: 48px;
  padding: 0 14px;
  border: 1px solid var(--border);
  border-radius: 10px;
  background: var(--card);
  color: inherit;
  font: inherit;
  font-size: 1rem;
}
input:focus-visible {
  border-color: var(--primary);
  outline: 3px solid var(--primary-soft);
  outline-offset: 0;
}
input[aria-invalid] {
  border-color: var(--danger-text);
  outline-color: var(--danger-soft);
}
input.code {
  min-height: 56px;
  font-size: 1.5rem;
  font-weight: 600;
  font-variant-numeric: tabular-nums;
  letter-spacing: 0.35em;
  text-align: center;
}

.password {
  position: relative;
}
.password input {
  padding-right: 4.5rem;
}
.password button {
  position: absolute;
  inset: 0 0 0 auto;
  padding: 0 14px;
  border: 0;
  border-radius: 10px;
  background: none;
  color: var(--primary-text);
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}

.note {
  margin-top: 6px;
  color: var(--text-muted);
  font-size: 0.8125rem;
}
.note:empty {
  display: none;
}
.note.invalid {
  color: var(--danger-text);
  font-weight: 500;
}

.button {
  display: flex;
  align-items: center;
  justify-content: center;
  width: 100%;
  min-height: 48px;
  margin-top: 8px;
  padding: 8px 16px;
  border: 0;
  border-radius: 10px;
  background: var(--primary);
  color: var(--on-primary);
  font: inherit;
  font-size: 1rem;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}
.button.secondary {
  margin-top: 12px;
  background: var(--primary-soft);
  color: var(--primary-text);
}
.button:disabled {
  opacity: 0.6;
  cursor: progress;
}

.link,
footer a {
  display: flex;
  align-items: center;
  justify-content: center;
  min-width: 44px;
  min-height: 44px;
  color: var(--primary-text);
  font-weight: 600;
  text-decoration: none;
}
.forgot {
  width: fit-content;
  margin: -12px 0 0 auto;
}
a:active,
button:active {
  opacity: 0.7;
}
