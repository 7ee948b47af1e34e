export default {
  tagline: 'Every load, from origin to destination',
  username: 'Username',
  usernamePlaceholder: 'name@company',
  usernameRequired: 'Enter your username.',
  password: 'Password',
  passwordRequired: 'Enter your password.',
  showPassword: 'Show password',
  hidePassword: 'Hide password',
  signIn: 'Sign in',
  offline: 'No connection — first sign-in needs internet',
  changeServer: 'Change server',
  serverAddress: 'Server address',
  serverAddressHint: 'Your administrator gives you this address.',
  sessionExpiring: {
    one: 'Go online today to stay signed in.',
    other: 'Go online within %{count} days to stay signed in.',
  },
  sessionEnded: {
    expired: {
      title: 'Sign in again',
      message: 'This phone was offline for 14 days. Your saved records are kept.',
    },
    revoked: {
      title: 'You were signed out',
      message: 'Sign in again to continue. Your saved records are kept.',
    },
    inactive: {
      title: 'Your account was deactivated',
      message: 'Records you saved earlier are still sent. Ask your administrator for access.',
    },
  },
  current: 'Current',
  projects: {
    title: 'Which project?',
    change: 'Change project',
    emptyTitle: 'You have no project yet',
    emptyMessage: 'Ask your administrator to add you to one, then refresh.',
  },
  locations: {
    title: 'Where are you?',
    search: 'Search locations',
    here: 'You are here',
    others: 'Other locations',
    showAll: 'Show all locations',
    emptyTitle: 'You have no location in this project',
    emptyMessage: 'Ask your administrator to assign you one, then refresh.',
    confirmTitle: 'Change to %{name}?',
    confirmMessage:
      'New records will be made at %{name}. Those you already saved stay at %{currentName}.',
    confirm: 'Change location',
    gps: {
      searching: 'Finding your position…',
      ready: 'Distances from your position, accurate to %{accuracy}',
      timedOut: 'No GPS signal, so distances are not shown',
      denied: 'Allow location access to see how far each site is.',
    },
  },
};
