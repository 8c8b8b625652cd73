// Draws the app's icons and splash image into app/assets. Usage: node scripts/renderAppIcons.mjs
import { fileURLToPath } from 'node:url';
import { chromium } from '@playwright/test';

const size = 1024;

/** The boat in a 100-unit square. */
function drawBoat({ mainsail, jib, hull }) {
  return `
    <path d="M50 17C64 28 72 43 74 60H50Z" fill="${mainsail}"/>
    <path d="M46 29C36 38 31 48 30 60H46Z" fill="${jib}"/>
    <path d="M25 64H79L70 76H34Z" fill="${hull}"/>`;
}

const scene = `
  <linearGradient id="sky" x2="0" y2="1">
    <stop stop-color="#0A47A8"/><stop offset="1" stop-color="#1A7BF5"/>
  </linearGradient>
  <rect width="100" height="100" fill="url(#sky)"/>
  <circle cx="77" cy="55" r="14" fill="#FFD27A"/>
  <path d="M0 66C18 58 34 60 52 65S84 70 100 62V100H0Z" fill="#5AA0F8"/>
  <g transform="translate(-7)">${drawBoat({ mainsail: '#FFF', jib: '#DCE9FD', hull: '#0A2F6E' })}</g>
  <path d="M0 76C16 70 32 71 50 75S84 80 100 73V100H0Z" fill="#A8CBFA"/>
  <path d="M0 88C16 83 32 84 50 88S84 92 100 86V100H0Z" fill="#FFF"/>`;

const emblem = `
  <g transform="translate(-2 -2)">${drawBoat({ mainsail: '#FFF', jib: '#DCE9FD', hull: '#FFF' })}</g>
  <path d="M20 83q7.5-6 15 0t15 0t15 0t15 0" fill="none" stroke="#A8CBFA" stroke-width="4" stroke-linecap="round"/>`;

// Android masks an adaptive icon down to its central 61%.
const images = {
  'icon.png': scene,
  'adaptive-icon.png': `<g transform="translate(19 18) scale(0.62)">${emblem}</g>`,
  // Android draws only the alpha channel of this one.
  'notification-icon.png': `<g transform="translate(-10 -12) scale(1.2)">${emblem}</g>`,
  'splash-icon.png': `<g transform="translate(15 14) scale(0.7)">${emblem}</g>`,
};

const browser = await chromium.launch({
  executablePath: process.env.CHROMIUM_PATH ?? '/usr/bin/chromium',
});
const page = await browser.newPage({ viewport: { width: size, height: size } });
for (const [fileName, drawing] of Object.entries(images)) {
  await page.setContent(
    `<body style="margin:0"><svg viewBox="0 0 100 100" style="display:block">${drawing}</svg>`,
  );
  const path = fileURLToPath(new URL(`../app/assets/${fileName}`, import.meta.url));
  await page.screenshot({ path, omitBackground: true });
}
await browser.close();
