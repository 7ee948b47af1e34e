/**
 * Creates permissions that start granted. `statuses` is the current state; `promptAnswers` is what
 * the user answers when a `denied` permission is requested.
 */
export const createFakePermissions = () => {
  const permissions = {
    statuses: { camera: 'granted', location: 'granted' },
    promptAnswers: { camera: 'granted', location: 'granted' },
    settingsOpenCount: 0,
    checkPermission: async (name) => permissions.statuses[name],
    requestPermission: async (name) => {
      if (permissions.statuses[name] === 'denied') {
        permissions.statuses[name] = permissions.promptAnswers[name];
      }
      return permissions.statuses[name];
    },
    openSettings: async () => {
      permissions.settingsOpenCount += 1;
    },
  };
  return permissions;
};
