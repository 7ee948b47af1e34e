import fs from 'node:fs';
import path from 'node:path';

import { CachesDirectoryPath, DocumentDirectoryPath } from '@dr.pogodin/react-native-fs';

import { files } from '../../../src/native/files';

// Like the library, this strips file://, rejects on an absent path, creates no parent directory
// on write, and deletes directories recursively. The two cache paths are equal, as on Android.
jest.mock('@dr.pogodin/react-native-fs', () => {
  const { createHash } = jest.requireActual('node:crypto');
  const { existsSync, mkdtempSync, promises } = jest.requireActual('node:fs');
  const rootDirectory = mkdtempSync(`${jest.requireActual('node:os').tmpdir()}/lodeline-files-`);
  const toPath = (uri) => uri.replace(/^file:\/\//, '');
  return {
    DocumentDirectoryPath: `${rootDirectory}/files`,
    CachesDirectoryPath: `${rootDirectory}/cache`,
    TemporaryDirectoryPath: `${rootDirectory}/cache`,
    exists: async (uri) => existsSync(toPath(uri)),
    mkdir: (uri) => promises.mkdir(toPath(uri), { recursive: true }),
    unlink: (uri) => promises.rm(toPath(uri), { recursive: true }),
    readFile: (uri, encoding = 'utf8') => promises.readFile(toPath(uri), encoding),
    writeFile: (uri, content, encoding) => promises.writeFile(toPath(uri), content, encoding),
    hash: async (uri, algorithm) =>
      createHash(algorithm)
        .update(await promises.readFile(toPath(uri)))
        .digest('hex'),
    readDir: async (uri) =>
      (await promises.readdir(toPath(uri), { withFileTypes: true })).map((entry) => ({
        name: entry.name,
        path: `${toPath(uri)}/${entry.name}`,
        isFile: () => entry.isFile(),
      })),
  };
});

const ABC_BASE64 = 'YWJj';
const ABC_SHA256 = 'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad';

const createCacheFile = (name) => {
  const filePath = path.join(CachesDirectoryPath, name);
  fs.mkdirSync(path.dirname(filePath), { recursive: true });
  fs.writeFileSync(filePath, 'abc');
  return `file://${filePath}`;
};

afterEach(() => fs.rmSync(path.dirname(DocumentDirectoryPath), { recursive: true, force: true }));

test('writes decoded bytes under the documents directory, creating parents', async () => {
  await files.writeFile('photos/user/one', ABC_BASE64);

  expect(fs.readFileSync(`${DocumentDirectoryPath}/photos/user/one`, 'utf8')).toBe('abc');
});

test('reads a file as base64', async () => {
  await files.writeFile('photos/one', ABC_BASE64);

  await expect(files.readFile('photos/one')).resolves.toBe(ABC_BASE64);
});

test('reads an absent file as null', async () => {
  await expect(files.readFile('photos/absent')).resolves.toBeNull();
});

test('lists base names', async () => {
  await files.writeFile('photos/one', ABC_BASE64);

  await expect(files.listFiles('photos')).resolves.toEqual(['one']);
});

test('lists a deleted directory as empty', async () => {
  await files.writeFile('photos/one', ABC_BASE64);

  await files.deletePath('photos');

  await expect(files.listFiles('photos')).resolves.toEqual([]);
});

test('resolves when the path to delete is absent', async () => {
  await expect(files.deletePath('absent')).resolves.toBeUndefined();
});

test('reads a temporary file by URI', async () => {
  await expect(files.readTemporaryFile(createCacheFile('one.jpg'))).resolves.toBe(ABC_BASE64);
});

test('hashes a temporary file with SHA-256', async () => {
  await expect(files.hashTemporaryFile(createCacheFile('one.jpg'))).resolves.toBe(ABC_SHA256);
});

test('deletes a temporary file by URI', async () => {
  await files.deleteTemporaryFile(createCacheFile('one.jpg'));

  expect(fs.readdirSync(CachesDirectoryPath)).toEqual([]);
});

test("clears plaintext photos and keeps other libraries' caches", async () => {
  [
    'VisionCamera_1.jpg',
    'rnfb-form-tmp1',
    'ImageManipulator/one.jpg',
    'http-cache/journal',
  ].forEach(createCacheFile);

  await files.clearTemporaryFiles();

  expect(fs.readdirSync(CachesDirectoryPath)).toEqual(['http-cache']);
});
