.layout {
  --sidebarWidth: 232px;
  padding-left: var(--sidebarWidth);
}

.sidebar {
  position: fixed;
  inset: 0 auto 0 0;
  width: var(--sidebarWidth);
  border-right: 1px solid var(--border);
}

.topBar {
  display: none;
  align-items: center;
  justify-content: space-between;
  padding: 8px 16px;
  border-bottom: 1px solid var(--border);
  background: var(--card);
}

.main {
  display: flex;
  max-width: 1440px;
  flex-direction: column;
  gap: 16px;
  margin: 0 auto;
  padding: 28px 32px 48px;
  outline: none;
}

.layout .skipLink {
  position: fixed;
  z-index: 20;
  top: 12px;
  left: 12px;
}

.layout .skipLink:not(:focus) {
  top: -100px;
}

.progress {
  position: fixed;
  z-index: 20;
  inset: 0 0 auto;
  height: 3px;
  background: var(--primary);
  animation: advance 4s ease-out both;
  transform-origin: left;
}

@keyframes advance {
  from {
    transform: scaleX(0);
  }
  to {
    transform: scaleX(0.9);
  }
}

@media (max-width: 900px) {
  .layout {
    padding-left: 0;
  }
  .sidebar {
    display: none;
  }
  .topBar {
    display: flex;
  }
  .main {
    padding: 16px;
  }
}
