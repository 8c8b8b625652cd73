import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const getUserDirectory = (userId) => new Directory(Paths.document, 'downloads', userId);
const getFile = (userId, name) => new File(getUserDirectory(userId), name);
const getPartialName = (name) => `${name}.partial`;

function deleteIfPresent(entry) {
  if (entry.exists) entry.delete();
}

/** Each user's offline files, by slash-separated name, outside the cache that the system clears. */
export const files = {
  /** Resolves to the file's local URI, or to null if it is not stored. */
  async findUri(userId, name) {
    const file = getFile(userId, name);
    return file.exists ? file.uri : null;
  },

  /** Stores `url` as `name`. `onProgress` receives a fraction, and `signal` aborts. */
  async download(userId, name, url, { onProgress, signal }) {
    // Android leaves a partial file after a failed download, so the final name is given last.
    const partialName = getPartialName(name);
    const partialFile = getFile(userId, partialName);
    partialFile.parentDirectory.create({ intermediates: true, idempotent: true });
    try {
      await File.downloadFileAsync(url, partialFile, {
        idempotent: true,
        signal,
        onProgress: ({ bytesWritten, totalBytes }) => onProgress(bytesWritten / totalBytes),
      });
      await partialFile.move(getFile(userId, name));
    } finally {
      deleteIfPresent(getFile(userId, partialName));
    }
  },

  /** Offers a stored file to the apps that can show it. */
  open: (uri, { contentType, title }) =>
    shareAsync(uri, { mimeType: contentType, dialogTitle: title }),

  async remove(userId, name) {
    deleteIfPresent(getFile(userId, name));
    deleteIfPresent(getFile(userId, getPartialName(name)));
  },

  removeAll: async (userId) => deleteIfPresent(getUserDirectory(userId)),
};
