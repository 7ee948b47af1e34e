import { PASSWORD } from './configuration';
import { createServerError } from './errors';

const describeSession = ({ user, session }) => ({
  token: `token.${session.deviceNumber}`,
  uploadToken: `uploadToken.${session.deviceNumber}`,
  user,
  deviceNumber: session.deviceNumber,
  serverTime: new Date().toISOString(),
});

const listConfigurations = ({ server, user }) =>
  user.memberships.map(({ projectId }) => server.findConfiguration(projectId));

const getHealth = () => null;

const login = ({ username, password }, { server }) => {
  const user = server.users.find((item) => item.username === username.toLowerCase());
  if (!user || password !== PASSWORD) throw createServerError(401, 'invalidCredentials');
  if (!user.active) throw createServerError(403, 'inactive');
  const session = { userId: user.id, deviceNumber: server.sessions.length + 1, isRevoked: false };
  server.sessions.push(session);
  return {
    ...describeSession({ user, session }),
    configurations: listConfigurations({ server, user }),
  };
};

const logout = (parameters, { session }) => {
  Object.assign(session, { isRevoked: true });
  return null;
};

const getConfig = (parameters, context) => ({
  ...describeSession(context),
  projects: listConfigurations(context).map(({ project }) => project),
});

const getConfigVersion = ({ project, version }, { server }) => {
  const configuration = server.findConfiguration(project, version);
  if (!configuration) throw createServerError(404, 'notFound');
  return configuration;
};

export const accountOperations = Object.freeze({
  getHealth,
  login,
  logout,
  getConfig,
  getConfigVersion,
});
