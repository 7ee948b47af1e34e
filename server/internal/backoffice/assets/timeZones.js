// Fills the time zone select from the browser, which knows the zones and the user's own.

const select = document.querySelector('select[name=timeZone]');
if (select) {
  const selectedZone = select.value || Intl.DateTimeFormat().resolvedOptions().timeZone;
  const zones = [...new Set([selectedZone, 'UTC', ...Intl.supportedValuesOf('timeZone')])].sort();
  select.replaceChildren(...zones.map((zone) => new Option(zone.replaceAll('_', ' '), zone)));
  select.value = selectedZone;
}
