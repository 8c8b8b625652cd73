.toolbar {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
  padding: 12px 16px;
}

.skeleton {
  padding: 16px;
}

.pagination {
  padding: 0 16px;
}
