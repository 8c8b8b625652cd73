.studio {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 380px;
  align-items: start;
  gap: 20px;
}

.main {
  display: flex;
  flex-direction: column;
  gap: 20px;
}

@media (max-width: 1180px) {
  .studio {
    grid-template-columns: minmax(0, 1fr);
  }
}
