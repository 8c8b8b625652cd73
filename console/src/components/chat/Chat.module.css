.chat {
  display: flex;
  height: clamp(420px, 100vh - 220px, 760px);
  flex-direction: column;
  gap: 12px;
  padding: 8px;
}

.tab {
  position: relative;
  display: flex;
  min-height: 0;
  flex: 1;
  flex-direction: column;
  justify-content: center;
}

.list {
  flex: 1;
  overflow-y: auto;
  padding-left: 8px;
}

.message {
  display: flex;
  align-items: start;
  gap: 10px;
  padding: 8px 0;
}

.body {
  display: grid;
  min-width: 0;
  flex: 1;
  justify-items: start;
  gap: 4px;
}

.byline {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 2px 8px;
  color: var(--textMuted);
  font-size: 12px;
}

.name {
  color: var(--text);
  font-size: 13px;
  font-weight: 600;
}

.name,
.text,
.reply {
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}

.reply {
  padding-left: 10px;
  border-left: 2px solid var(--success);
  color: var(--textMuted);
}

.pending {
  margin: 8px 0 8px 42px;
  padding: 8px 12px;
  border-radius: 12px;
  background: var(--background);
}

.mute {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  padding: 8px 0;
}

.tab .pill {
  position: absolute;
  bottom: 8px;
  align-self: center;
}

.composer {
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto;
  gap: 8px;
}
