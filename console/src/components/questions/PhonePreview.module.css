.preview {
  position: sticky;
  top: 16px;
  display: grid;
  width: 390px;
  max-width: 100%;
  grid-template-columns: minmax(0, 1fr);
  gap: 8px;
}

.header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 0 8px;
  font-weight: 600;
}

.screen {
  height: clamp(420px, 100vh - 260px, 760px);
  padding: 24px 10px 24px;
  border: 6px solid var(--borderStrong);
  border-radius: 32px;
  background: var(--card);
  overflow-y: auto;
  scrollbar-width: thin;
}
