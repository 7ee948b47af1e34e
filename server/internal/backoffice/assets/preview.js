// A form with data-preview is sent to the server as it is edited, marked as a preview. The element
// #preview is then replaced with the one in the response.

const DEBOUNCE_MS = 250;

const fetchPreview = async (form, signal) => {
  const formData = new FormData(form);
  formData.set('preview', 'on');
  const body = form.enctype === 'multipart/form-data' ? formData : new URLSearchParams(formData);
  const response = await fetch(form.action, { method: 'POST', body, signal });
  const page = new DOMParser().parseFromString(await response.text(), 'text/html');
  return page.getElementById('preview');
};

const enablePreview = (form) => {
  const preview = form.querySelector('#preview');
  const failureNotice = document.getElementById('preview-failure');
  let timeoutId;
  let abortController;

  const updatePreview = async () => {
    abortController = new AbortController();
    const { signal } = abortController;
    const nextPreview = await fetchPreview(form, signal).catch(() => null);
    if (signal.aborted) return;
    const focusedId = preview.contains(document.activeElement) && document.activeElement.id;
    preview.replaceChildren(
      ...(nextPreview?.childNodes ?? [failureNotice.content.cloneNode(true)]),
    );
    preview.ariaBusy = 'false';
    if (focusedId) document.getElementById(focusedId)?.focus();
    document.dispatchEvent(new Event('previewupdate'));
  };

  form.addEventListener('input', () => {
    abortController?.abort();
    clearTimeout(timeoutId);
    preview.ariaBusy = 'true';
    // An outdated preview must not be confirmed.
    preview.querySelector('button')?.setAttribute('disabled', '');
    timeoutId = setTimeout(updatePreview, DEBOUNCE_MS);
  });
};

document.querySelectorAll('form[data-preview]').forEach(enablePreview);
