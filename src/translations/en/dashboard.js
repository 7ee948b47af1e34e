export default {
  offline: 'Connect once to load the figures. They are then kept on this phone.',
  stamp: 'Figures for %{range}, as of %{time}',
  emptyTitle: 'Nothing recorded in this period',
  emptyAction: 'Change the dates',
  presets: {
    today: 'Today',
    last7Days: 'Last 7 days',
    last14Days: 'Last 14 days',
    last30Days: 'Last 30 days',
    thisMonth: 'This month',
    lastMonth: 'Last month',
    last12Months: 'Last 12 months',
  },
  range: {
    title: 'Date range',
    custom: 'Custom',
    from: 'From %{date}',
    to: 'To %{date}',
    apply: 'Show these dates',
    rangeReversed: 'The first date is after the last.',
    rangeTooLong: 'Choose a period of at most %{max} years.',
    timeZone: 'Days are counted in the project’s time zone (%{city}).',
  },
  transit: {
    count: {
      one: '%{count} in transit, for %{duration}',
      other: '%{count} in transit, longest %{duration}',
    },
    many: 'Over %{count} in transit, longest %{duration}',
  },
  status: { title: 'Units by status', empty: 'No unit was last recorded in this period.' },
  activity: {
    day: 'Transactions a day',
    month: 'Transactions a month',
    value: '%{label}: %{value}',
  },
  quantity: {
    t: 'Quantity by location',
    m3: 'Volume by location',
    empty: 'No quantity was recorded in this period.',
  },
  anomalies: { title: 'Anomalies by rule', empty: 'No anomaly in this period.' },
};
