import { readFile } from 'node:fs/promises';
import { basename } from 'node:path';
import { listFigureFiles } from '../content/questions.mjs';

export async function seedFigures({ accounts }) {
  for (const file of listFigureFiles()) {
    const form = new FormData();
    form.append('file', new Blob([await readFile(file)]), basename(file));
    await accounts.editor.api.post('/staff/figures', form);
  }
}
