.frame {
  position: relative;
  overflow: hidden;
  aspect-ratio: 16 / 9;
  border-radius: 8px;
  background: var(--player);
  color: var(--onHero);
}

.video {
  display: block;
  width: 100%;
  height: 100%;
}

.message {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 12px;
  padding: 24px;
  background: var(--player);
  font-size: 15px;
  text-align: center;
}

.icon {
  font-size: 36px;
}

.tag {
  position: absolute;
  top: 12px;
  left: 12px;
  padding: 3px 12px;
  border-radius: 999px;
  background: var(--player);
  font-size: 13px;
  font-variant-numeric: tabular-nums;
  font-weight: 700;
}

.liveTag {
  background: var(--danger);
  color: var(--onPrimary);
}
