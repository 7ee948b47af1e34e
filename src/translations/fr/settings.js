export default {
  projectSection: 'Projet',
  deviceSection: 'Ce téléphone',
  refresh: 'Actualiser la configuration',
  configurationVersion: 'Version %{version} utilisée',
  refreshChanged: 'Configuration mise à jour',
  refreshUnchanged: 'La configuration est à jour',
  photoQuality: 'Qualité des photos',
  photoQualities: {
    low: { label: 'Basse', description: 'Fichiers légers, pour un réseau faible' },
    medium: { label: 'Standard', description: 'Convient à la plupart des sites' },
    high: { label: 'Haute', description: 'Plus de détails, envoi plus lent' },
  },
  language: 'Langue',
  deviceLanguage: 'Comme le téléphone',
  versionNumber: 'Version %{version}',
  signOut: 'Se déconnecter',
  signOutTitle: 'Se déconnecter ?',
  signOutMessage:
    'Vos saisies envoyées restent sur le serveur. Vos données sur ce téléphone sont effacées, y compris les fiches en suspens, et il faudra Internet pour vous reconnecter.',
  signOutUnsent: {
    one: '1 saisie n’a pas été envoyée',
    other: '%{count} saisies n’ont pas été envoyées',
  },
  signOutUnsentMessage: {
    one: 'La déconnexion la supprime définitivement.',
    other: 'La déconnexion les supprime définitivement.',
  },
  signOutPhrase: 'SUPPRIMER %{count}',
  signOutInstruction: 'Tapez %{phrase} pour confirmer',
  signOutConfirm: 'Effacer et se déconnecter',
  signOutDiscard: 'Supprimer et se déconnecter',
};
