.sidebar {
  display: flex;
  height: 100%;
  flex-direction: column;
  gap: 12px;
  padding: 20px 12px 12px;
  background: var(--card);
}

.brand {
  padding: 0 8px 8px;
}

.menu {
  flex: 1;
  overflow-y: auto;
}

.group {
  padding: 20px 12px 6px;
  color: var(--textMuted);
  font-size: 12px;
  font-weight: 600;
}

.menu .link {
  display: flex;
  min-height: 44px;
  align-items: center;
  gap: 12px;
  padding: 0 12px;
  border-radius: 10px;
  color: var(--text);
  font-weight: 500;
}

.menu .link:hover {
  background: var(--background);
  color: var(--text);
}

.menu .link:focus-visible {
  outline-offset: -2px;
}

.menu .link[aria-current] {
  background: var(--primarySoft);
  color: var(--primaryText);
  font-weight: 600;
}

.icon {
  font-size: 18px;
}

.sidebar .account {
  padding: 12px 0 0 4px;
  border-top: 1px solid var(--border);
}
