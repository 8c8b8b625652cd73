import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { rootDirectory } from '@ashore/dev/stack/paths.mjs';

export const outputDirectory = join(rootDirectory, 'screenshots');

export function getScreenshotPath(viewName, { language, scheme, width, fontScale }) {
  const suffix = fontScale === 1 ? '' : `-text${fontScale * 100}`;
  return join(outputDirectory, `${viewName}.${language}-${scheme}-${width}${suffix}.png`);
}

const getViewName = (fileName) => fileName.split('.')[0];

function buildSection(viewName, fileNames) {
  const images = fileNames.map(
    (name) => `<a href="${name}"><img src="${name}" alt="${name}" loading="lazy"></a>`,
  );
  return `<h2 id="${viewName}">${viewName}</h2><div>${images.join('')}</div>`;
}

/** Returns an HTML page with one row per view in the output directory, and its variants across. */
export async function buildIndexPage() {
  const fileNames = (await readdir(outputDirectory)).filter((name) => name.endsWith('.png')).sort();
  const sections = [...new Set(fileNames.map(getViewName))].map((viewName) =>
    buildSection(
      viewName,
      fileNames.filter((name) => getViewName(name) === viewName),
    ),
  );
  return `<!doctype html>
<meta charset="utf-8">
<title>Ashore screenshots</title>
<style>
  body { margin: 24px; background: #ccc; font: 14px system-ui }
  div { display: flex; gap: 12px; overflow-x: auto }
  img { height: 480px }
</style>
${sections.join('\n')}`;
}
