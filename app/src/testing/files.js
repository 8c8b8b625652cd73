/** The `files` service over a Map from `<userId>/<name>` to the URL that was downloaded. */
export function createTestFiles() {
  const urlsByPath = new Map();
  return {
    urlsByPath,
    findUri: async (userId, name) =>
      urlsByPath.has(`${userId}/${name}`) ? `file:///${userId}/${name}` : null,
    download: jest.fn(async (userId, name, url) => void urlsByPath.set(`${userId}/${name}`, url)),
    open: jest.fn(async () => {}),
    remove: async (userId, name) => void urlsByPath.delete(`${userId}/${name}`),
    async removeAll(userId) {
      const userPaths = [...urlsByPath.keys()].filter((path) => path.startsWith(`${userId}/`));
      userPaths.forEach((path) => urlsByPath.delete(path));
    },
  };
}
