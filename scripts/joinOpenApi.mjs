// Joins the feature files in server/openapi/ into server/openapi.yaml.
import { readFileSync, readdirSync, writeFileSync } from 'node:fs';
import { parse, stringify } from 'yaml';

const sourceDirectory = new URL('../server/openapi/', import.meta.url);
const outputFile = new URL('../server/openapi.yaml', import.meta.url);
const baseFileName = 'base.yaml';

function readDocument(fileName) {
  return parse(readFileSync(new URL(fileName, sourceDirectory), 'utf8'));
}

function addEntries(target, entries, fileName) {
  for (const [key, value] of Object.entries(entries)) {
    if (key in target) throw new Error(`${fileName}: "${key}" is defined in another file`);
    target[key] = value;
  }
}

const document = readDocument(baseFileName);
const featureFileNames = readdirSync(sourceDirectory).filter((name) => name !== baseFileName);

for (const fileName of featureFileNames.sort()) {
  const { paths = {}, components = {} } = readDocument(fileName);
  addEntries(document.paths, paths, fileName);
  for (const [section, entries] of Object.entries(components)) {
    document.components[section] ??= {};
    addEntries(document.components[section], entries, fileName);
  }
}

const header = '# Generated from server/openapi/ by `npm run generate`. Do not edit.\n';
writeFileSync(outputFile, header + stringify(document, { aliasDuplicateObjects: false }));
