export default {
  projectSection: 'Project',
  deviceSection: 'This phone',
  refresh: 'Refresh configuration',
  configurationVersion: 'Version %{version} in use',
  refreshChanged: 'Configuration updated',
  refreshUnchanged: 'Configuration is up to date',
  photoQuality: 'Photo quality',
  photoQualities: {
    low: { label: 'Low', description: 'Smallest files, for a weak signal' },
    medium: { label: 'Standard', description: 'Right for most sites' },
    high: { label: 'High', description: 'Sharpest detail, slower to send' },
  },
  language: 'Language',
  deviceLanguage: 'Same as the phone',
  versionNumber: 'Version %{version}',
  signOut: 'Sign out',
  signOutTitle: 'Sign out?',
  signOutMessage:
    'Your sent records stay on the server. Your data on this phone is erased, forms on hold included, and you will need internet to sign in again.',
  signOutUnsent: {
    one: '1 record has not been sent',
    other: '%{count} records have not been sent',
  },
  signOutUnsentMessage: {
    one: 'Signing out deletes it for good.',
    other: 'Signing out deletes them for good.',
  },
  signOutPhrase: 'DELETE %{count}',
  signOutInstruction: 'Type %{phrase} to confirm',
  signOutConfirm: 'Sign out and erase',
  signOutDiscard: 'Delete and sign out',
};
