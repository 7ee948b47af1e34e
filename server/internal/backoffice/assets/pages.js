// Progressive enhancement that every page shares. Each behavior is switched on by an attribute.

const RESUBMISSION_DELAY_MS = 5000;

// Narrow screens hide a table's header row and show each cell's column name beside it.
const labelTableCells = (table) => {
  const headers = [...table.querySelectorAll('thead th')];
  for (const cell of table.querySelectorAll('tbody td')) {
    const header = headers[cell.cellIndex];
    if (header && !header.querySelector('.visually-hidden')) {
      cell.dataset.label = header.textContent.trim();
    }
  }
};

// data-visible-when="kind=number,list" shows an element while the input `kind` has one of the values.
const updateConditionalElements = (form) => {
  const formData = new FormData(form);
  for (const element of form.querySelectorAll('[data-visible-when]')) {
    const [inputName, values] = element.dataset.visibleWhen.split('=');
    element.hidden = !values.split(',').includes(formData.get(inputName) ?? '');
  }
};

// data-confirm="Question" on a submit button asks before it submits.
const confirmSubmission = (event) => {
  const button = event.target.closest('[data-confirm]');
  if (!button) return;
  event.preventDefault();
  const dialog = document.getElementById('confirmation');
  dialog.querySelector('h2').textContent = button.dataset.confirm;
  dialog.querySelector('p').textContent = button.dataset.confirmDetail ?? '';
  dialog.querySelector('[value=confirm]').textContent = button.textContent.trim();
  dialog.returnValue = '';
  dialog.onclose = () => {
    if (dialog.returnValue === 'confirm') button.form.requestSubmit(button);
  };
  dialog.showModal();
};

// data-copy="input-id" on a button copies that input's value.
const copyInputValue = async (event) => {
  const button = event.target.closest('[data-copy]');
  if (!button) return;
  const input = document.getElementById(button.dataset.copy);
  input.select();
  await navigator.clipboard.writeText(input.value);
  button.lastChild.textContent = 'Copied';
};

// data-warn-unsaved on a form asks before navigation discards what was typed into it.
const warnAboutUnsavedInput = (form) => {
  const preventUnload = (event) => event.preventDefault();
  form.addEventListener('input', ({ target }) => {
    if (!target.closest('[data-auxiliary]')) window.addEventListener('beforeunload', preventUnload);
  });
  form.addEventListener('submit', () => window.removeEventListener('beforeunload', preventUnload));
};

// A search input with data-filter-choices hides the choices of its fieldset that do not match.
const filterChoices = ({ target }) => {
  if (!target.matches('[data-filter-choices]')) return;
  const query = target.value.trim().toLowerCase();
  for (const choice of target.closest('fieldset').querySelectorAll('.choice')) {
    choice.hidden = !choice.textContent.toLowerCase().includes(query);
  }
};

// Enter, which a barcode scanner also types, must not submit from an input within data-auxiliary.
const preventImplicitSubmission = (event) => {
  if (event.key === 'Enter' && event.target.matches('[data-auxiliary] input'))
    event.preventDefault();
};

// A second click on a slow connection would add the same thing twice.
const preventRepeatedSubmission = (event) => {
  const form = event.target;
  if (form.method !== 'post') return;
  if (form.ariaBusy === 'true') event.preventDefault();
  form.ariaBusy = 'true';
  // A download or a cancelled request leaves the page open.
  setTimeout(() => form.removeAttribute('aria-busy'), RESUBMISSION_DELAY_MS);
};

const labelTables = () => document.querySelectorAll('.table').forEach(labelTableCells);

labelTables();
document.addEventListener('previewupdate', labelTables);
document.addEventListener('input', filterChoices);
document.addEventListener('keydown', preventImplicitSubmission);
document.addEventListener('submit', preventRepeatedSubmission);
document.querySelectorAll('form[data-warn-unsaved]').forEach(warnAboutUnsavedInput);
for (const form of document.forms) {
  updateConditionalElements(form);
  form.addEventListener('change', () => updateConditionalElements(form));
}
document.addEventListener('click', confirmSubmission);
document.addEventListener('click', copyInputValue);
for (const button of document.querySelectorAll('[data-go-back]')) {
  button.hidden = document.referrer === '';
  button.addEventListener('click', () => window.history.back());
}
document.getElementById('insecure-connection')?.toggleAttribute('hidden', window.isSecureContext);
document.querySelector('[aria-invalid]')?.focus();
