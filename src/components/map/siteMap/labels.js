import { areOverlapping } from './geometry';

// SVG text cannot be measured before it is drawn; this is a generous average for the label font.
const CHARACTER_WIDTH = 6.6;
const LABEL_HEIGHT = 16;
const MAX_CHARACTER_COUNT = 34;
const GAP = 3;
const EDGE_MARGIN = 6;
// In order of preference: above, below, right, left, then the diagonals.
const DIRECTIONS = [
  [0, -1],
  [0, 1],
  [1, 0],
  [-1, 0],
  [1, -1],
  [-1, -1],
  [1, 1],
  [-1, 1],
];

const truncateText = (text) => {
  const characters = [...text];
  if (characters.length <= MAX_CHARACTER_COUNT) return text;
  const visibleText = characters.slice(0, MAX_CHARACTER_COUNT - 1).join('');
  return `${visibleText.trimEnd()}…`;
};

const clampCenter = (center, length, limit) =>
  Math.min(Math.max(center, EDGE_MARGIN + length / 2), limit - EDGE_MARGIN - length / 2);

const listCandidates = (anchor, size) => {
  const text = truncateText(anchor.text);
  const width = text.length * CHARACTER_WIDTH;
  const offset = anchor.radius + GAP;
  return DIRECTIONS.map(([dx, dy]) => ({
    id: anchor.id,
    tone: anchor.tone,
    text,
    width,
    height: LABEL_HEIGHT,
    x: clampCenter(anchor.x + dx * (dy === 0 ? offset + width / 2 : width / 2), width, size.width),
    y: clampCenter(anchor.y + dy * (offset + LABEL_HEIGHT / 2), LABEL_HEIGHT, size.height),
  }));
};

/**
 * Positions each label beside its anchor, clear of `obstacles` and of earlier labels, and where
 * possible of `lineBoxes`. A label with no free position is left out.
 * @param {{ anchors: { id: string, text: string, tone?: string, x: number, y: number, radius: number }[],
 *   obstacles: import('./geometry').Box[], lineBoxes: import('./geometry').Box[],
 *   size: { width: number, height: number } }} parameters
 * @returns {(import('./geometry').Box & { id: string, text: string, tone?: string })[]}
 */
export const layOutLabels = ({ anchors, obstacles, lineBoxes, size }) => {
  const labels = [];
  const isClearOf = (boxes) => (label) => !boxes.some((box) => areOverlapping(box, label));

  for (const anchor of anchors) {
    const candidates = listCandidates(anchor, size).filter(isClearOf([...obstacles, ...labels]));
    const label = candidates.find(isClearOf(lineBoxes)) ?? candidates[0];
    if (label) labels.push(label);
  }
  return labels;
};
