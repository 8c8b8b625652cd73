.layout {
  display: grid;
  min-height: 100vh;
  grid-template-columns: 1fr 1fr;
  background: var(--card);
}

.hero {
  position: relative;
  padding: 14vh 12% 0;
  color: var(--onHero);
  isolation: isolate;
}

.scene {
  position: absolute;
  z-index: -1;
  inset: 0;
  width: 100%;
  height: 100%;
}

.name {
  font-size: 56px;
  font-weight: 700;
  letter-spacing: -0.02em;
  line-height: 64px;
}

.tagline {
  max-width: 400px;
  margin-top: 12px;
  font-size: 20px;
  line-height: 30px;
}

.main {
  display: grid;
  grid-template-rows: 1fr auto;
  place-items: center;
  gap: 32px;
  padding: 32px 24px;
}

.content {
  display: grid;
  width: 100%;
  max-width: 380px;
  gap: 8px;
}

.product {
  color: var(--primaryText);
  font-weight: 600;
}

.title {
  font-size: 26px;
  font-weight: 700;
  line-height: 32px;
}

.message {
  margin-bottom: 16px;
  color: var(--textMuted);
  font-size: 15px;
  overflow-wrap: anywhere;
}

@media (max-width: 900px) {
  .layout {
    grid-template: minmax(440px, 60vw) 1fr / 1fr;
  }
  .hero {
    padding: 32px 24px;
  }
}
