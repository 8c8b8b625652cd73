.person {
  display: flex;
  min-width: 0;
  align-items: center;
  gap: 12px;
}

.text {
  display: grid;
}

.name,
.detail {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.name {
  font-weight: 600;
  line-height: 20px;
}

.detail {
  color: var(--textMuted);
  font-size: 12px;
  line-height: 17px;
}
