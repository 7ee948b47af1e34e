export default {
  tagline: 'Chaque chargement, de l’origine à la destination',
  username: 'Identifiant',
  usernamePlaceholder: 'nom@entreprise',
  usernameRequired: 'Saisissez votre identifiant.',
  password: 'Mot de passe',
  passwordRequired: 'Saisissez votre mot de passe.',
  showPassword: 'Afficher le mot de passe',
  hidePassword: 'Masquer le mot de passe',
  signIn: 'Se connecter',
  offline: 'Aucune connexion — Internet est requis la première fois',
  changeServer: 'Changer de serveur',
  serverAddress: 'Adresse du serveur',
  serverAddressHint: 'Votre administrateur vous fournit cette adresse.',
  sessionExpiring: {
    one: 'Connectez-vous au réseau aujourd’hui pour garder votre session.',
    other: 'Connectez-vous au réseau d’ici %{count} jours pour garder votre session.',
  },
  sessionEnded: {
    expired: {
      title: 'Reconnectez-vous',
      message: 'Ce téléphone est resté 14 jours hors ligne. Vos saisies sont conservées.',
    },
    revoked: {
      title: 'Votre session a été fermée',
      message: 'Reconnectez-vous pour continuer. Vos saisies sont conservées.',
    },
    inactive: {
      title: 'Votre compte a été désactivé',
      message:
        'Vos saisies antérieures sont tout de même envoyées. Demandez un accès à votre administrateur.',
    },
  },
  current: 'Actuel',
  projects: {
    title: 'Quel projet ?',
    change: 'Changer de projet',
    emptyTitle: 'Vous n’avez pas encore de projet',
    emptyMessage: 'Demandez à votre administrateur de vous ajouter à un projet, puis actualisez.',
  },
  locations: {
    title: 'Où êtes-vous ?',
    search: 'Rechercher un site',
    here: 'Vous êtes ici',
    others: 'Autres sites',
    showAll: 'Afficher tous les sites',
    emptyTitle: 'Vous n’avez aucun site dans ce projet',
    emptyMessage: 'Demandez à votre administrateur de vous en attribuer un, puis actualisez.',
    confirmTitle: 'Passer à %{name} ?',
    confirmMessage:
      'Les prochaines saisies seront faites à %{name}. Celles déjà enregistrées restent à %{currentName}.',
    confirm: 'Changer de site',
    gps: {
      searching: 'Recherche de votre position…',
      ready: 'Distances depuis votre position, à %{accuracy} près',
      timedOut: 'Aucun signal GPS : les distances ne sont pas affichées',
      denied: 'Autorisez la localisation pour voir la distance de chaque site.',
    },
  },
};
