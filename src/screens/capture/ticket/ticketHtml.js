const escapeHtml = (text) =>
  text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);

/**
 * Returns a printable page for a ticket, narrow enough for an 80 mm receipt printer.
 * @param {{ title: string, unitId: string, language: string,
 *   qrDrawing: { viewBox: string, path: string },
 *   details: { label: string, value: string }[] }} ticket
 * @returns {string}
 */
export const createTicketHtml = ({ title, unitId, qrDrawing, language, details }) => {
  const rows = details.map(
    ({ label, value }) => `<tr><th>${escapeHtml(label)}</th><td>${escapeHtml(value)}</td></tr>`,
  );

  return `<!DOCTYPE html>
<html lang="${language}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width">
<title>${escapeHtml(unitId)}</title>
<style>
  body { max-width: 72mm; margin: 4mm auto; font: 11pt sans-serif; text-align: center; }
  h1 { margin: 0; font: bold 20pt monospace; overflow-wrap: anywhere; }
  table { width: 100%; }
  th { font-weight: normal; text-align: left; vertical-align: top; }
  td { font-weight: bold; text-align: right; }
</style>
<p>${escapeHtml(title)}</p>
<h1>${escapeHtml(unitId)}</h1>
<svg viewBox="${qrDrawing.viewBox}" shape-rendering="crispEdges"><path d="${qrDrawing.path}"/></svg>
<table>${rows.join('')}</table>
</html>`;
};
