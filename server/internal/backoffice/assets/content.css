.badge {
  display: inline-flex;
  align-items: center;
  gap: 4px;
  padding: 2px 8px;
  border-radius: var(--control-radius);
  background: var(--surface);
  color: var(--primary);
  font-size: 0.875rem;
  font-weight: 600;
  white-space: nowrap;
}
.badge.neutral {
  color: var(--muted-text);
}
.notice {
  display: flex;
  gap: 10px;
  padding: 12px 16px;
  border-radius: var(--control-radius);
  background: var(--surface);
}
.notice > div {
  min-width: 0;
}
.notice ul {
  padding-left: 20px;
}
.notice a {
  color: inherit;
}
:is(.badge, .notice).success {
  background: var(--success-surface);
  color: var(--success);
}
:is(.badge, .notice).warning {
  background: var(--warning-surface);
  color: var(--warning);
}
:is(.badge, .notice).danger {
  background: var(--danger-surface);
  color: var(--danger);
}
.card {
  padding: 20px;
  border: 1px solid var(--divider);
  border-radius: var(--card-radius);
}
.empty-state {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 12px;
  padding: 48px 24px;
  border: 1px solid var(--divider);
  border-radius: var(--card-radius);
  text-align: center;
}
.empty-state > .icon {
  width: 3.5rem;
  height: 3.5rem;
  padding: 14px;
  border-radius: 50%;
  background: var(--surface);
  color: var(--primary);
}
.empty-state p {
  max-width: 32rem;
  color: var(--muted-text);
}
.empty-state .actions {
  justify-content: center;
}
.details {
  display: grid;
  grid-template-columns: fit-content(45%) minmax(0, 1fr);
  gap: 8px 24px;
}
.columns > .details {
  grid-template-columns: 8rem minmax(0, 1fr);
  align-content: start;
}
.details dt {
  color: var(--muted-text);
}
.plain-list {
  padding: 0;
  list-style: none;
}
.steps {
  padding-left: 20px;
  line-height: 2;
}
del {
  color: var(--muted-text);
}
ins {
  font-weight: 600;
  text-decoration: none;
}

.table {
  width: 100%;
  border-collapse: collapse;
}
.table :is(th, td) {
  padding: 11px 10px;
  border-bottom: 1px solid var(--divider);
  text-align: left;
}
.table thead th {
  padding-block: 6px;
  color: var(--muted-text);
  font-size: 0.875rem;
  font-weight: 600;
}
.table tbody th {
  font-weight: 600;
  overflow-wrap: anywhere;
}
.table tbody a:not(.button) {
  font-weight: 600;
  text-decoration: none;
}
.table tbody a:not(.button):hover {
  text-decoration: underline;
}
.table .number {
  text-align: right;
  white-space: nowrap;
}
.table .nowrap {
  white-space: nowrap;
}
.table .row-actions {
  width: 1%;
  padding-block: 0;
  text-align: right;
  white-space: nowrap;
}
.table .row-actions form {
  display: inline;
}

/* Each row becomes a block of labelled lines. */
@media (max-width: 48rem) {
  .table,
  .table :is(tbody, tr) {
    display: block;
  }
  .table thead {
    display: none;
  }
  .table tbody tr {
    padding: 10px 0;
    border-top: 1px solid var(--divider);
  }
  .table tbody :is(th, td, .number, .nowrap, .row-actions) {
    display: block;
    width: auto;
    padding: 2px 0;
    border: 0;
    text-align: left;
    white-space: normal;
  }
  .table tbody td:empty {
    display: none;
  }
  .table tbody td[data-label] {
    position: relative;
    padding-left: 7.5rem;
  }
  .table td[data-label]::before {
    position: absolute;
    left: 0;
    width: 7.25rem;
    overflow: hidden;
    color: var(--muted-text);
    font-family: Figtree, sans-serif;
    font-size: 0.875rem;
    line-height: 1.45rem;
    text-overflow: ellipsis;
    white-space: nowrap;
    content: attr(data-label);
  }
  .table tbody .row-actions {
    margin-left: -11px;
  }
}

#preview[aria-busy='true'] {
  min-height: 3rem;
  opacity: 0.6;
  cursor: progress;
}
.loading-note {
  display: none;
}
.form:has(#preview[aria-busy='true']) .loading-note {
  display: block;
}
.qr-code {
  width: 13rem;
  border-radius: var(--control-radius);
  background: var(--code-paper);
  fill: var(--code-ink);
  shape-rendering: crispEdges;
}
.sentence > :nth-child(even) {
  font-weight: 700;
}
.inline-list li {
  display: inline;
}
.inline-list li + li::before {
  content: '· ';
}
