// data-select-all="name" on a checkbox checks or unchecks its form's checkboxes of that name.
for (const control of document.querySelectorAll('[data-select-all]')) {
  const checkboxes = [
    ...control.form.querySelectorAll(`[name="${control.dataset.selectAll}"]:enabled`),
  ];
  control.closest('label').hidden = false;
  control.form.addEventListener('change', (event) => {
    if (event.target === control) {
      for (const checkbox of checkboxes) checkbox.checked = control.checked;
    }
    control.checked = checkboxes.every((checkbox) => checkbox.checked);
    control.indeterminate = !control.checked && checkboxes.some((checkbox) => checkbox.checked);
  });
}
