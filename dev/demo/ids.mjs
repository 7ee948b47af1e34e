import { v5 as createNameBasedUuid } from 'uuid';

const DEMO_NAMESPACE = '6f0c2b1e-5a54-4c0b-9d0e-3f6a1d7c8b21';

/**
 * Returns the same UUID for the same name, so that tests can refer to demo records.
 * @param {string} name
 */
export const getDemoId = (name) => createNameBasedUuid(name, DEMO_NAMESPACE);
