/* The colours are those of app/src/styles/colors.js. */
@font-face {
  font-family: Inter;
  font-weight: 100 900;
  font-display: swap;
  src: url('inter.woff2') format('woff2');
}

:root {
  --hero-start: #0066e0;
  --hero-end: #0a47a8;
  --on-hero: #ffffff;
  --sun: #ffd27a;
  --hull: #0b2f6b;
  --wave-back: #5aa2f8;
  --wave-middle: #a8cbfa;
  --background: #f4f6fa;
  --card: #ffffff;
  --text: #16202e;
  --text-muted: #5b6778;
  --border: #c3cbd8;
  --primary: #0066e0;
  --primary-soft: #e6f0fd;
  --primary-text: #0060d4;
  --on-primary: #ffffff;
  --success-soft: #e3f0e8;
  --success-text: #127337;
  --danger-soft: #f9e6e8;
  --danger-text: #bb2330;
}

@media (prefers-color-scheme: dark) {
  :root {
    --wave-back: #3f7fd0;
    --wave-middle: #2f5586;
    --background: #0e141c;
    --card: #19222e;
    --text: #edf1f7;
    --text-muted: #9ba8b9;
    --border: #4a586b;
    --primary: #62a8ff;
    --primary-soft: #16304f;
    --primary-text: #62a8ff;
    --on-primary: #08182c;
    --success-soft: #203738;
    --success-text: #56ce85;
    --danger-soft: #372d39;
    --danger-text: #ff8089;
  }
}
