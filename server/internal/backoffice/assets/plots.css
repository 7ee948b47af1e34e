.bars {
  display: grid;
  gap: 12px;
}
.bars li {
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto;
  gap: 4px 16px;
}
.bars svg {
  grid-column: 1 / -1;
  width: 100%;
  height: 8px;
  border-radius: 4px;
  background: var(--surface);
  fill: var(--primary);
}
.anomaly-bars .bars svg {
  fill: var(--accent);
}

.column-chart {
  padding: 8px 0 0 3.25rem;
}
.column-chart svg {
  display: block;
  width: 100%;
  height: 12rem;
  overflow: visible;
}
.column-chart line {
  stroke: var(--divider);
}
.column-chart text {
  fill: var(--muted-text);
  font-size: 0.8125rem;
  text-anchor: end;
  dominant-baseline: central;
}
.column-chart rect {
  fill: var(--primary);
}
.column-chart rect:hover {
  fill: var(--accent);
}
.column-chart p {
  display: flex;
  justify-content: space-between;
  padding-top: 6px;
}

.map {
  width: 100%;
  max-width: 36rem;
  border-radius: var(--card-radius);
  background: var(--surface);
  font-size: 12px;
  font-weight: 600;
}
.map :is(text, .north) {
  fill: var(--text);
}
.map .grid {
  fill: none;
  stroke: var(--header);
}
.map .site {
  fill: var(--primary);
  fill-opacity: 0.12;
  stroke: var(--primary);
  stroke-dasharray: 3 3;
}
.map .site-name {
  stroke: var(--surface);
  stroke-width: 4;
  stroke-linejoin: round;
  paint-order: stroke;
}
.map .route {
  fill: none;
  stroke: var(--primary);
  stroke-width: 2;
  stroke-linejoin: round;
}
.map .offset {
  stroke: var(--warning);
  stroke-dasharray: 5 4;
}
.map .scale-bar {
  fill: none;
  stroke: var(--text);
  stroke-width: 1.5;
}
.marker circle {
  fill: var(--primary);
  stroke: var(--background);
  stroke-width: 2;
}
.marker.has-anomaly circle {
  fill: var(--warning);
}
.map .marker text {
  fill: var(--on-primary);
  text-anchor: middle;
  dominant-baseline: central;
}
