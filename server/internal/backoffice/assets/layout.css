.skip-link:focus {
  position: fixed;
  z-index: 2;
  padding: 12px 16px;
  background: var(--background);
}
.brand {
  display: flex;
  align-items: center;
  gap: 12px;
  color: var(--text);
  font-size: 1.125rem;
  font-weight: 600;
  text-decoration: none;
}
.top-bar {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  padding: 8px 16px;
  background: var(--header);
}
.top-bar .brand {
  min-width: 0;
}
.top-bar .button {
  color: var(--text);
}
.truncated {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

/* A popover on narrow screens, a permanent column on wide ones. */
.sidebar {
  inset: 0 auto 0 0;
  flex-direction: column;
  gap: 8px;
  width: 15rem;
  height: 100dvh;
  margin: 0;
  padding: 16px 12px 8px;
  border: 0;
  background: var(--surface);
  color: inherit;
}
.sidebar:popover-open {
  display: flex;
}
/* A tap beside the open menu only closes it. */
.sidebar:popover-open + main {
  pointer-events: none;
}
.sidebar::backdrop,
dialog::backdrop {
  background: var(--scrim);
}
.sidebar .brand {
  padding: 0 8px 8px;
}
.sidebar h2 {
  padding: 8px 12px 2px;
  color: var(--muted-text);
  font-size: 0.8125rem;
}
.navigation-link {
  display: flex;
  align-items: center;
  gap: 10px;
  width: 100%;
  min-height: 2.75rem;
  padding: 0 12px;
  border: 0;
  border-radius: var(--control-radius);
  background: none;
  color: var(--text);
  font: inherit;
  text-decoration: none;
  cursor: pointer;
}
.navigation-link:hover {
  background: var(--divider);
}
.navigation-link[aria-current] {
  background: var(--header);
  font-weight: 700;
}
.sidebar-footer {
  margin-top: auto;
  padding-top: 8px;
  border-top: 1px solid var(--divider);
}
.project-switcher {
  border-radius: var(--control-radius);
  background: var(--background);
}
.project-switcher summary {
  justify-content: space-between;
  min-height: 2.5rem;
  font-weight: 600;
  list-style: none;
}
.project-switcher summary::-webkit-details-marker {
  display: none;
}
.project-switcher[open] summary .icon {
  rotate: 180deg;
}

main {
  min-width: 0;
}
.draft-banner {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 16px;
  padding: 8px 16px;
  background: var(--warning-surface);
  color: var(--warning);
}
.draft-banner p {
  display: flex;
  flex: 1 1 16rem;
  gap: 10px;
}
.page {
  display: flex;
  flex-direction: column;
  gap: 24px;
  max-width: 80rem;
  padding: 24px 16px 48px;
}
.page-header,
.section-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 12px 24px;
}
.page-header > :first-child {
  flex: 1 1 18rem;
  min-width: 0;
}
.page-header > .actions:empty {
  display: none;
}
.back-link {
  display: inline-flex;
  align-items: center;
  min-height: 1.75rem;
  margin-left: -4px;
  font-size: 0.875rem;
  font-weight: 600;
  text-decoration: none;
}
.stack,
section {
  display: flex;
  flex-direction: column;
  gap: 12px;
  min-width: 0;
}
.actions {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 12px;
}
.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 20rem), 1fr));
  gap: 24px;
}

.guest-page {
  display: grid;
  place-content: center;
  grid-template-columns: minmax(0, 26rem);
  gap: 24px;
  min-height: 100dvh;
  padding: 24px 16px;
  background: var(--surface);
}
.guest-page .page {
  padding: 28px 24px;
  border-radius: var(--card-radius);
  background: var(--background);
}
.guest-page .brand {
  justify-content: center;
  font-size: 1.5rem;
}

@media (min-width: 60rem) {
  .shell {
    display: grid;
    grid-template-columns: auto minmax(0, 1fr);
    background: linear-gradient(to right, var(--surface) 15rem, transparent 0);
  }
  .top-bar {
    display: none;
  }
  .sidebar {
    position: sticky;
    display: flex;
  }
  .navigation-link {
    min-height: 2.125rem;
  }
  .draft-banner,
  .page {
    padding-inline: 32px;
  }
}
