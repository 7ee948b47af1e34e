import * as fileSystem from '@dr.pogodin/react-native-fs';

// Resolved on each call and never stored: iOS moves the container when the app is updated.
const resolvePath = (name) => `${fileSystem.DocumentDirectoryPath}/${name}`;

const deleteIfPresent = async (path) => {
  if (await fileSystem.exists(path)) await fileSystem.unlink(path);
};

const listFileEntries = async (path) => {
  if (!(await fileSystem.exists(path))) return [];
  const entries = await fileSystem.readDir(path);
  return entries.filter((entry) => entry.isFile());
};

/** @type {import('../context/services').Files} */
export const files = {
  async writeFile(name, base64) {
    const path = resolvePath(name);
    await fileSystem.mkdir(path.slice(0, path.lastIndexOf('/')));
    await fileSystem.writeFile(path, base64, 'base64');
  },

  async readFile(name) {
    const path = resolvePath(name);
    return (await fileSystem.exists(path)) ? fileSystem.readFile(path, 'base64') : null;
  },

  deletePath(name) {
    return deleteIfPresent(resolvePath(name));
  },

  async listFiles(directory) {
    const entries = await listFileEntries(resolvePath(directory));
    return entries.map((entry) => entry.name);
  },

  readTemporaryFile(uri) {
    return fileSystem.readFile(uri, 'base64');
  },

  hashTemporaryFile(uri) {
    return fileSystem.hash(uri, 'sha256');
  },

  deleteTemporaryFile(uri) {
    return deleteIfPresent(uri);
  },

  async clearTemporaryFiles() {
    // The camera, picker and uploader write to the top level of the temporary directory. On
    // Android its subdirectories hold other libraries' open caches, which must stay.
    const entries = await listFileEntries(fileSystem.TemporaryDirectoryPath);
    const paths = entries.map((entry) => entry.path);
    const resizerDirectory = `${fileSystem.CachesDirectoryPath}/ImageManipulator`;
    await Promise.all([...paths, resizerDirectory].map(deleteIfPresent));
  },
};
