import { CORRUPT } from './encryptedStore';

const ROW_PREFIX = 'configurations/';

/**
 * Returns the key of one version in the repository's record of documents.
 * @param {string} projectId
 * @param {number} configVersion
 */
export const getConfigurationKey = (projectId, configVersion) => `${projectId}/${configVersion}`;

/**
 * Loads the configuration versions on the device. A corrupt one is downloaded again.
 * @param {import('./encryptedStore').EncryptedStore} store
 * @param {string[]} rowNames The names of all rows of `store`.
 */
export const openConfigurationRepository = async (store, rowNames) => {
  const getKey = ({ project }) => getConfigurationKey(project.id, project.configVersion);
  const storedDocuments = await store.readMany(
    rowNames.filter((name) => name.startsWith(ROW_PREFIX)),
  );
  let documentsByKey = Object.fromEntries(
    storedDocuments
      .filter((document) => document !== null && document !== CORRUPT)
      .map((document) => [getKey(document), document]),
  );

  return {
    getAll: () => documentsByKey,
    find: (projectId, configVersion) =>
      documentsByKey[getConfigurationKey(projectId, configVersion)] ?? null,
    add: (batch, document) => {
      batch.put(ROW_PREFIX + getKey(document), document);
      batch.onCommit(() => {
        documentsByKey = { ...documentsByKey, [getKey(document)]: document };
      });
    },
    /**
     * Stages the removal of every version that none of `references` names.
     * @param {import('./encryptedStore').WriteBatch} batch
     * @param {{ projectId: string, configVersion: number }[]} references
     */
    keepOnly: (batch, references) => {
      const unusedKeys = Object.keys(documentsByKey).filter((key) => {
        const { id, configVersion } = documentsByKey[key].project;
        return !references.some(
          (item) => item.projectId === id && item.configVersion === configVersion,
        );
      });
      if (unusedKeys.length === 0) return;
      unusedKeys.forEach((key) => batch.remove(ROW_PREFIX + key));
      batch.onCommit(() => {
        documentsByKey = Object.fromEntries(
          Object.entries(documentsByKey).filter(([key]) => !unusedKeys.includes(key)),
        );
      });
    },
  };
};
