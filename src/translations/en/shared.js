export default {
  common: {
    back: 'Back',
    cancel: 'Cancel',
    clear: 'Clear',
    close: 'Close',
    delete: 'Delete',
    done: 'Done',
    loadFailed: 'This could not be loaded',
    loading: 'Loading',
    no: 'No',
    noMatch: 'Nothing matches “%{query}”',
    openSettings: 'Open settings',
    retry: 'Try again',
    save: 'Save',
    search: 'Search',
    today: 'Today',
    yes: 'Yes',
    yesterday: 'Yesterday',
  },
  discardInput: {
    title: 'Discard what you typed?',
    message: 'It has not been saved.',
    confirm: 'Discard',
    cancel: 'Keep editing',
  },
  serverData: {
    offlineTitle: 'No connection',
    offline: 'Offline.',
    stale: 'This may be out of date.',
  },
  durations: { minutes: '%{value} min', hours: '%{value} h', days: '%{value} days' },
  locationKinds: {
    extraction: 'Extraction site',
    transfer: 'Transfer station',
    treatment: 'Treatment facility',
    disposal: 'Disposal site',
  },
  roles: { operator: 'Field operator', supervisor: 'Site supervisor', admin: 'Administrator' },
  syncStates: {
    pending: 'Pending',
    sending: 'Sending',
    sent: 'Sent',
    failed: 'Failed',
    corrupt: 'Damaged',
  },
  syncIndicator: {
    offline: 'Offline',
    syncing: 'Syncing',
    unsent: 'Records waiting to be sent',
    synced: 'Everything is sent',
  },
  tabs: {
    capture: 'Capture',
    queue: 'Queue',
    anomalies: 'Anomalies',
    dashboard: 'Dashboard',
    settings: 'Settings',
  },
  transaction: {
    net: 'Net',
    destination: 'Destination',
    stockpile: 'Stockpile',
    overrideReason: 'Exception',
  },
  startup: {
    unreadable: {
      title: 'Your records cannot be opened right now',
      message:
        'Nothing has been erased. Unlock the phone and try again, or restart it. Do not uninstall Lodeline: that would delete the records that are not sent yet.',
    },
    newerFormat: {
      title: 'Update Lodeline to continue',
      message:
        'The records on this phone were saved by a newer version. Nothing has been erased. Install the update without uninstalling this version.',
    },
    crash: {
      title: 'This screen stopped working',
      message: 'Everything you saved is safe on this phone and is still being sent.',
      action: 'Reopen Lodeline',
    },
  },
};
