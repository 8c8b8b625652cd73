.brand {
  display: flex;
  align-items: center;
  gap: 12px;
}

.name {
  font-size: 17px;
  font-weight: 700;
  line-height: 20px;
}

.product {
  color: var(--textMuted);
  font-size: 12px;
  line-height: 17px;
}
