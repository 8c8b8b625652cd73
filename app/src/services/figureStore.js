import { Directory, File, Paths } from 'expo-file-system';

/**
 * Keeps figures as files, outside the cache directory that the system may clear. A figure's name
 * is the hash of its content, so a stored file never goes stale.
 */
export function createFigureStore(baseUrl) {
  const directory = new Directory(Paths.document, 'figures');
  const downloadsByName = new Map();

  // Android leaves a partial file after a failed download, so the final name is given last.
  async function downloadFigure(name, destination) {
    directory.create({ idempotent: true });
    const temporaryFile = new File(Paths.cache, name);
    await File.downloadFileAsync(`${baseUrl}/figures/${name}`, temporaryFile, { idempotent: true });
    await temporaryFile.move(destination);
  }

  return {
    /** Resolves to the figure's local URI, downloading it if it is not stored. */
    async load(name) {
      const file = new File(directory, name);
      if (!file.exists && !downloadsByName.has(name)) {
        const download = downloadFigure(name, file).finally(() => downloadsByName.delete(name));
        downloadsByName.set(name, download);
      }
      await downloadsByName.get(name);
      return file.uri;
    },

    async removeAll() {
      if (directory.exists) directory.delete();
    },
  };
}
