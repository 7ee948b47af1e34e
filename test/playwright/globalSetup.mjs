import { build, preview } from 'vite';
import { loadDemoData } from '../../dev/demo/load.mjs';
import { startTemporaryServer } from '../../dev/server/temporaryServer.mjs';

/**
 * Starts the real server with the demo data, and serves a build of the preview.
 * @returns {Promise<() => Promise<void>>} Stops both.
 */
const setUpServers = async () => {
  const server = await startTemporaryServer();
  process.env.LODELINE_SERVER_URL = server.url;
  process.env.LODELINE_SERVER_ENVIRONMENT = JSON.stringify(server.environment);

  try {
    await Promise.all([loadDemoData(server.environment, server.url), build({ logLevel: 'error' })]);
  } catch (error) {
    await server.stop();
    throw error;
  }
  const previewServer = await preview({ preview: { port: 0 } });
  [process.env.LODELINE_PREVIEW_URL] = previewServer.resolvedUrls.local;

  return async () => {
    await previewServer.close();
    await server.stop();
  };
};

export default setUpServers;
