.bar {
  position: sticky;
  z-index: 5;
  bottom: 12px;
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 8px 16px;
  padding: 12px 16px 12px 24px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--card);
  /* The second shadow hides the content that scrolls through the gap under the bar. */
  box-shadow:
    0 -4px 24px var(--shadow),
    0 14px 0 2px var(--background);
}

/* Keeps a focused field from scrolling to a position behind the bar. */
html:has(.bar) {
  scroll-padding-bottom: 88px;
}
