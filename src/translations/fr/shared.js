export default {
  common: {
    back: 'Retour',
    cancel: 'Annuler',
    clear: 'Effacer',
    close: 'Fermer',
    delete: 'Supprimer',
    done: 'Terminé',
    loadFailed: 'Affichage impossible',
    loading: 'Veuillez patienter',
    no: 'Non',
    noMatch: 'Aucun résultat pour « %{query} »',
    openSettings: 'Ouvrir les réglages',
    retry: 'Réessayer',
    save: 'Enregistrer',
    search: 'Rechercher',
    today: 'Aujourd’hui',
    yes: 'Oui',
    yesterday: 'Hier',
  },
  discardInput: {
    title: 'Abandonner votre texte ?',
    message: 'Il n’a pas été enregistré.',
    confirm: 'Abandonner',
    cancel: 'Continuer',
  },
  serverData: {
    offlineTitle: 'Aucune connexion',
    offline: 'Hors ligne.',
    stale: 'Ces données ne sont peut-être plus à jour.',
  },
  durations: { minutes: '%{value} min', hours: '%{value} h', days: '%{value} jours' },
  locationKinds: {
    extraction: 'Site d’extraction',
    transfer: 'Centre de transfert',
    treatment: 'Centre de traitement',
    disposal: 'Site d’élimination',
  },
  roles: { operator: 'Opérateur', supervisor: 'Superviseur de site', admin: 'Administrateur' },
  syncStates: {
    pending: 'En attente',
    sending: 'Envoi',
    sent: 'Envoyée',
    failed: 'Échec',
    corrupt: 'Illisible',
  },
  syncIndicator: {
    offline: 'Hors ligne',
    syncing: 'Synchronisation en cours',
    unsent: 'Des saisies restent à envoyer',
    synced: 'Tout est envoyé',
  },
  tabs: {
    capture: 'Saisie',
    queue: 'Envois',
    anomalies: 'Anomalies',
    dashboard: 'Bilan',
    settings: 'Réglages',
  },
  transaction: {
    net: 'Net',
    destination: 'Destination',
    stockpile: 'Pile',
    overrideReason: 'Exception',
  },
  startup: {
    unreadable: {
      title: 'Vos saisies sont inaccessibles pour le moment',
      message:
        'Rien n’a été effacé. Déverrouillez le téléphone et réessayez, ou redémarrez-le. Ne désinstallez pas Lodeline : les saisies non envoyées seraient perdues.',
    },
    newerFormat: {
      title: 'Mettez Lodeline à jour pour continuer',
      message:
        'Les saisies de ce téléphone viennent d’une version plus récente. Rien n’a été effacé. Installez la mise à jour sans désinstaller cette version.',
    },
    crash: {
      title: 'Cet écran ne répond plus',
      message: 'Tout ce que vous avez enregistré reste sur ce téléphone et l’envoi continue.',
      action: 'Rouvrir Lodeline',
    },
  },
};
