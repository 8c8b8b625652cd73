* {
  box-sizing: border-box;
  margin: 0;
}
[hidden] {
  display: none !important;
}
:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

html {
  background: var(--card);
  color: var(--text);
  font-family: Inter, system-ui, 'PingFang SC', 'Noto Sans CJK SC', sans-serif;
  -webkit-tap-highlight-color: transparent;
}
body {
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
  background: var(--card);
  font-size: 0.875rem;
  line-height: 1.45;
  overflow-wrap: anywhere;
}

@media (min-width: 540px) {
  html {
    background: var(--background);
  }
  body {
    max-width: 440px;
    min-height: 0;
    margin: 32px auto;
    border-radius: 20px;
    box-shadow: 0 4px 24px rgb(22 32 46 / 8%);
  }
  header {
    border-radius: 20px 20px 0 0;
  }
}

header {
  position: relative;
  padding-top: calc(28px + env(safe-area-inset-top));
  background: linear-gradient(var(--hero-end), var(--hero-start));
}
header svg {
  display: block;
  width: 100%;
  margin-bottom: -1px;
  overflow: visible;
}
.brand {
  position: absolute;
  top: calc(22px + env(safe-area-inset-top));
  left: 24px;
  color: var(--on-hero);
  font-size: 30px;
  font-weight: 700;
  letter-spacing: -0.02em;
}
.sun {
  fill: var(--sun);
}
.sail {
  fill: var(--on-hero);
}
.sail-front {
  fill: var(--on-hero);
  opacity: 0.85;
}
.hull {
  fill: var(--hull);
}
.wave-back {
  fill: var(--wave-back);
}
.wave-middle {
  fill: var(--wave-middle);
}
.shore {
  fill: var(--card);
}

main {
  flex: 1;
  padding: 16px 24px 0;
}
h1 {
  font-size: 1.625rem;
  line-height: 1.25;
  letter-spacing: -0.02em;
}
.lead {
  margin: 6px 0 20px;
  color: var(--text-muted);
  font-size: 0.9375rem;
}
.lead strong {
  display: block;
  margin-top: 4px;
  color: var(--text);
  font-weight: 600;
}
.result {
  padding-top: 48px;
  padding-bottom: 24px;
  text-align: center;
  text-wrap: balance;
}
.icon {
  width: 72px;
  height: 72px;
  margin-bottom: 16px;
  padding: 19px;
  border-radius: 50%;
  background: var(--primary-soft);
  color: var(--primary-text);
  fill: currentColor;
}
.banner {
  margin-bottom: 16px;
  padding: 12px 14px;
  border-radius: 10px;
  font-weight: 500;
}
.success {
  background: var(--success-soft);
  color: var(--success-text);
}
.danger {
  background: var(--danger-soft);
  color: var(--danger-text);
}
.document h2 {
  margin: 20px 0 4px;
  font-size: 1.0625rem;
}
.document p {
  color: var(--text-muted);
  font-size: 0.9375rem;
  line-height: 1.6;
}
.document .button {
  margin-top: 24px;
}
.alternative {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  column-gap: 8px;
  margin-top: 8px;
  color: var(--text-muted);
}
.alternative .link + .link {
  margin-left: 16px;
}
.consent {
  margin-top: 12px;
  color: var(--text-muted);
  font-size: 0.75rem;
  text-align: center;
}

footer {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  column-gap: 20px;
  padding: 8px 24px calc(12px + env(safe-area-inset-bottom));
  font-size: 0.8125rem;
}
