.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: var(--control-height);
  padding: 0 16px;
  border: 1px solid var(--primary);
  border-radius: var(--control-radius);
  background: none;
  color: var(--primary);
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  vertical-align: middle;
  cursor: pointer;
}
.button:hover {
  background: var(--surface);
}
.button:active {
  opacity: 0.8;
}
.button:disabled {
  opacity: 0.4;
  cursor: default;
}
.button.primary {
  background: var(--primary);
  color: var(--on-primary);
}
.button.primary:hover {
  background: color-mix(in srgb, var(--primary) 85%, var(--text));
}
.button.danger {
  border-color: var(--danger);
  color: var(--danger);
}
.button.danger:hover {
  background: var(--danger-surface);
}
.button.plain {
  padding: 0 10px;
  border-color: transparent;
  white-space: nowrap;
}

.form {
  display: flex;
  flex-direction: column;
  gap: 20px;
  max-width: 42rem;
}
.form.wide {
  max-width: none;
}
.form-actions {
  padding-top: 20px;
  border-top: 1px solid var(--divider);
}
.form-actions .danger {
  margin-left: auto;
}
.field-row {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 12rem), 1fr));
  align-items: start;
  gap: 20px 16px;
}
.filters {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  gap: 12px;
}
.filters .field {
  flex: 1 1 9.5rem;
  max-width: 22rem;
}
.field {
  display: flex;
  flex-direction: column;
  gap: 4px;
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
}
.field-label {
  padding: 0;
  font-size: 0.9375rem;
  font-weight: 600;
}
legend.field-label {
  margin-bottom: 4px;
}
.field-error {
  display: flex;
  gap: 6px;
  color: var(--danger);
  font-size: 0.875rem;
  font-weight: 600;
}
.input {
  width: 100%;
  min-height: var(--control-height);
  padding: 8px 12px;
  border: 1px solid var(--input-border);
  border-radius: var(--control-radius);
  background: var(--background);
  color: inherit;
  font: inherit;
  font-variant-numeric: inherit;
}
.input:focus-visible {
  outline-offset: -1px;
}
.input[aria-invalid] {
  border: 2px solid var(--danger);
  outline-color: var(--danger);
}
.input[readonly] {
  background: var(--surface);
}
select.input {
  padding-right: 36px;
  background-image:
    linear-gradient(45deg, transparent 50%, currentColor 0),
    linear-gradient(135deg, currentColor 50%, transparent 0);
  background-position:
    right 20px center,
    right 15px center;
  background-repeat: no-repeat;
  background-size: 5px 5px;
  text-overflow: ellipsis;
  appearance: none;
}
textarea.input {
  resize: vertical;
}
.input::file-selector-button {
  margin-right: 12px;
  padding: 8px 14px;
  border: 0;
  border-radius: var(--control-radius);
  background: var(--header);
  color: var(--text);
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}
[type='checkbox'],
[type='radio'] {
  flex: none;
  width: 1.25rem;
  height: 1.25rem;
  margin: 1px 0 0;
  accent-color: var(--primary);
}
.choices {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(100%, 12rem), 1fr));
  gap: 0 16px;
  max-height: 22rem;
  overflow-y: auto;
}
.choice {
  display: flex;
  gap: 10px;
  padding: 8px 4px;
  cursor: pointer;
}
.choice .caption {
  display: block;
}
.choice-cards {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 13rem), 1fr));
  gap: 8px;
}
.two-cards .choice-cards {
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 17rem), 1fr));
}
.choice-cards .choice {
  padding: 12px;
  border: 1px solid var(--input-border);
  border-radius: var(--control-radius);
  font-weight: 600;
}
.choice-cards .choice:has(:checked) {
  border-color: var(--primary);
  background: var(--surface);
  box-shadow: inset 0 0 0 1px var(--primary);
}
.disclosure > summary {
  padding: 8px 0;
  color: var(--primary);
  font-weight: 600;
  cursor: pointer;
}
dialog {
  width: min(28rem, 100vw - 32px);
  padding: 24px;
  border: 1px solid var(--divider);
  border-radius: var(--card-radius);
  background: var(--background);
  color: inherit;
  box-shadow: var(--shadow);
}
dialog .actions {
  justify-content: end;
}
