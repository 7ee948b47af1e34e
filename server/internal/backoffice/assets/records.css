.split,
.cards {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
  gap: 24px;
}
.figures {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 14rem), 1fr));
  gap: 12px 24px;
}
.figure,
.type-link {
  display: flex;
  align-items: center;
  gap: 12px;
  padding-block: 16px;
  color: inherit;
  text-decoration: none;
}
.type-link {
  justify-content: space-between;
  font-weight: 600;
}
:is(.figure, .type-link):hover {
  border-color: var(--primary);
}
.figure strong {
  font-size: 1.75rem;
}
.figure .icon {
  width: 2.75rem;
  height: 2.75rem;
  padding: 11px;
  border-radius: 50%;
  background: var(--surface);
  color: var(--primary);
}
.figure.warning .icon {
  background: var(--warning-surface);
  color: var(--warning);
}
.date-range {
  align-items: end;
}
.date-range .field {
  flex-basis: 8.5rem;
}
.tabs {
  display: flex;
  flex-wrap: wrap;
  gap: 4px;
}
.tabs a {
  display: flex;
  align-items: center;
  min-height: var(--control-height);
  padding: 0 12px;
  border-radius: var(--control-radius);
  color: var(--text);
  font-weight: 600;
  text-decoration: none;
}
.tabs a:hover {
  background: var(--surface);
}
.tabs a[aria-current] {
  background: var(--header);
}
.link-list li {
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto;
  align-items: start;
  gap: 0 12px;
  padding: 8px 0;
  border-top: 1px solid var(--divider);
}
.link-list li > a {
  font-weight: 600;
  text-decoration: none;
}
.link-list .caption {
  grid-column: 1 / -1;
}
.scrolling-list {
  max-height: 28rem;
  overflow-y: auto;
}
.table tbody a.unit-id:not(.button),
.link-list li > a.unit-id {
  font-weight: 500;
}
.badge:has(.icon) {
  vertical-align: middle;
}
:is(h2, .caption) .unit-id {
  font-size: inherit;
}
.value-summary span {
  display: -webkit-box;
  max-width: 22rem;
  overflow: hidden;
  font-size: 0.875rem;
  overflow-wrap: anywhere;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}

.chain > li {
  position: relative;
  display: grid;
  grid-template-columns: auto minmax(0, 1fr);
  align-items: start;
  gap: 12px;
  padding-bottom: 28px;
  scroll-margin-top: 10rem;
}
.chain > li:not(:last-child)::before {
  position: absolute;
  inset: 2rem auto 4px calc(0.875rem - 1px);
  width: 2px;
  background: var(--divider);
  content: '';
}
.chain-number {
  min-width: 1.75rem;
  padding: 0 4px;
  border-radius: 0.875rem;
  background: var(--primary);
  color: var(--on-primary);
  font-size: 0.875rem;
  font-weight: 700;
  line-height: 1.75rem;
  text-align: center;
}
.chain-number.has-anomaly {
  background: var(--warning);
}
.chain-number.is-voided {
  background: var(--divider);
  color: var(--text);
}
.chain .section-header {
  min-height: 1.75rem;
  row-gap: 0;
}
:is(.chain .stack, .transaction-card) > .caption {
  margin-top: -12px;
}
.field-values {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(7rem, 1fr));
  gap: 8px 16px;
}
.field-values dt {
  color: var(--muted-text);
  font-size: 0.875rem;
}
.field-values dd,
.history p {
  white-space: pre-line;
  overflow-wrap: anywhere;
}
.signature {
  grid-column: 1 / -1;
}
.signature svg {
  display: block;
  width: 12.5rem;
  margin: 4px 0;
  border: 1px solid var(--divider);
  border-radius: var(--control-radius);
  fill: none;
  stroke: var(--text);
  stroke-width: 9;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.photos {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.photos img {
  display: block;
  width: 8rem;
  height: 6rem;
  border-radius: var(--control-radius);
  background: var(--surface);
  object-fit: cover;
}
.anomaly-link {
  color: var(--muted-text);
  text-decoration: none;
}
.anomaly-link span {
  flex: 1;
}
.history {
  display: grid;
  gap: 12px;
}
.payload {
  font-size: 0.8125rem;
}

.selectable {
  display: flex;
  gap: 12px;
}
.table tbody .selectable .group-link {
  display: block;
  width: fit-content;
  padding-block: 2px;
  font-size: 0.875rem;
  font-weight: 400;
  text-decoration: underline;
}
.anomaly-selection .choice {
  gap: 12px;
  width: fit-content;
  padding: 0 10px;
}
.anomaly-selection td .badge {
  width: max-content;
  max-width: 11rem;
  white-space: normal;
}
.review-bar {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  gap: 12px;
  padding: 16px;
  border-radius: var(--card-radius);
  background: var(--surface);
}
.review-bar .field {
  flex: 1 1 18rem;
}
.anomaly-selection:has([name='selected']:checked) .review-bar {
  position: sticky;
  bottom: 12px;
  box-shadow: var(--shadow);
}

@media (max-width: 48rem) {
  .anomaly-selection .choice {
    padding: 0;
  }
  .register-filters > .field:first-child {
    flex-basis: 100%;
    max-width: none;
  }
}
@media (min-width: 70rem) {
  .split {
    grid-template-columns: minmax(0, 3fr) minmax(0, 2fr);
  }
}
@media not (min-width: 70rem) {
  .unit-summary {
    order: -1;
  }
}
