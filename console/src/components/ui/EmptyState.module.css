.state {
  padding: 48px 24px;
  text-align: center;
}

.title {
  margin-top: 16px;
  color: var(--text);
  font-size: 17px;
  font-weight: 700;
}

.message {
  max-width: 420px;
  margin: 4px auto 0;
  color: var(--textMuted);
  overflow-wrap: anywhere;
  text-wrap: balance;
}

.action {
  margin-top: 20px;
}
