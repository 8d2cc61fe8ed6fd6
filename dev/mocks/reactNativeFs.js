// An in-memory react-native-fs for Jest. It rejects in the same cases as the iOS implementation.
const contentsByPath = new Map();

const findFilePaths = pathOrUri => {
  const path = pathOrUri.replace('file://', '');
  return [...contentsByPath.keys()].filter(
    filePath => filePath === path || filePath.startsWith(`${path}/`),
  );
};

module.exports = {
  contentsByPath,
  CachesDirectoryPath: '/cache',
  DocumentDirectoryPath: '/documents',

  mkdir: async () => {},
  exists: async path => findFilePaths(path).length > 0,
  readFile: async path => contentsByPath.get(path),

  async writeFile(path, content) {
    contentsByPath.set(path, content);
  },

  async readDir(path) {
    const filePaths = findFilePaths(path);
    if (filePaths.length === 0) {
      throw new Error(`ENOENT: ${path}`);
    }
    return filePaths.map(filePath => {
      const segments = filePath.slice(path.length + 1).split('/');
      return {name: segments[0], isFile: () => segments.length === 1};
    });
  },

  async moveFile(source, destination) {
    if (!contentsByPath.has(source)) {
      throw new Error(`ENOENT: ${source}`);
    }
    if (contentsByPath.has(destination)) {
      throw new Error(`EEXIST: ${destination}`);
    }
    contentsByPath.set(destination, contentsByPath.get(source));
    contentsByPath.delete(source);
  },

  async unlink(path) {
    const filePaths = findFilePaths(path);
    if (filePaths.length === 0) {
      throw new Error(`ENOENT: ${path}`);
    }
    filePaths.forEach(filePath => contentsByPath.delete(filePath));
  },
};
