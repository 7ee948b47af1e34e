export default {
  offline: 'Il faut du réseau une première fois. Les chiffres restent ensuite sur ce téléphone.',
  stamp: 'Chiffres de la période %{range}, obtenus le %{time}.',
  emptyTitle: 'Aucune saisie sur cette période',
  emptyAction: 'Changer les dates',
  presets: {
    today: 'Aujourd’hui',
    last7Days: '7 jours',
    last14Days: '14 jours',
    last30Days: '30 jours',
    thisMonth: 'Ce mois-ci',
    lastMonth: 'Mois dernier',
    last12Months: '12 mois',
  },
  range: {
    title: 'Période',
    custom: 'Autres dates',
    from: 'Du %{date}',
    to: 'Au %{date}',
    apply: 'Afficher ces dates',
    rangeReversed: 'La date de début doit précéder la date de fin.',
    rangeTooLong: 'Choisissez une période d’au plus %{max} ans.',
    timeZone: 'Les jours suivent le fuseau horaire du projet (%{city}).',
  },
  transit: {
    count: {
      one: '%{count} en route, depuis %{duration}',
      other: '%{count} en route, le plus ancien depuis %{duration}',
    },
    many: 'Plus de %{count} en route, le plus ancien depuis %{duration}',
  },
  status: {
    title: 'Unités par état',
    empty: 'Aucune unité n’a sa dernière saisie dans cette période.',
  },
  activity: { day: 'Saisies par jour', month: 'Saisies par mois', value: '%{label} : %{value}' },
  quantity: {
    t: 'Quantité par site',
    m3: 'Volume par site',
    empty: 'Aucune quantité saisie sur cette période.',
  },
  anomalies: { title: 'Anomalies par règle', empty: 'Aucune anomalie sur cette période.' },
};
