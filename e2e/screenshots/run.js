import { rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { execa } from 'execa';
import { buildPreview } from '../support/preview.js';
import { buildIndexPage, outputDirectory } from './output.js';

const { values: variants, positionals: titlePatterns } = parseArgs({
  allowPositionals: true,
  options: {
    language: { type: 'string', multiple: true, default: ['en', 'zh'] },
    scheme: { type: 'string', multiple: true, default: ['light', 'dark'] },
    width: { type: 'string', multiple: true, default: ['390', '320'] },
    'font-scale': { type: 'string', default: '1' },
  },
});

const isFullRun = process.argv.length === 2;
if (isFullRun) await rm(outputDirectory, { recursive: true, force: true });
if (!process.env.E2E_SKIP_BUILD) await buildPreview();

// Each language has its own edition of the demo content, and so its own server.
for (const language of variants.language) {
  const grepPattern = titlePatterns.join('|') || '.';
  const { failed } = await execa({
    preferLocal: true,
    stdio: 'inherit',
    reject: false,
    env: {
      E2E_SKIP_BUILD: '1',
      DEMO_LANGUAGE: language,
      SCREENSHOT_SCHEMES: variants.scheme.join(),
      SCREENSHOT_FONT_SCALE: variants['font-scale'],
      SCREENSHOT_WIDTHS: variants.width.join(),
    },
  })`playwright test --config e2e/screenshots --grep ${grepPattern}`;
  if (failed) process.exitCode = 1;
}

const indexPath = join(outputDirectory, 'index.html');
await writeFile(indexPath, await buildIndexPage());
console.log(`Open ${indexPath}`);
