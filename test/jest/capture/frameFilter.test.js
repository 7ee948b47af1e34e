import { createFrameFilter } from '../../../src/components/scanner/scanner/frameFilter';

const repeatFrame = (codes, frameCount) => Array.from({ length: frameCount }, () => codes);
const listScans = (frames) => {
  const filterFrame = createFrameFilter();
  return frames.map((codes) => filterFrame(codes)).filter((codes) => codes.length > 0);
};

test('a code that stays in view is reported once, despite missed frames', () => {
  expect(listScans([...repeatFrame(['A'], 30), [], [], ...repeatFrame(['A'], 30)])).toEqual([
    ['A'],
  ]);
});

test('a code that leaves the view and returns is reported again', () => {
  expect(listScans([['A'], ['A'], ...repeatFrame([], 15), ['A'], ['A']])).toEqual([['A'], ['A']]);
});

test('a code that appears one frame after its neighbor is reported with it', () => {
  expect(listScans([['A'], ['A', 'B'], ['A', 'B']])).toEqual([['A', 'B']]);
});

test('a different misread in every frame does not block a valid code', () => {
  expect(listScans(['1', '2', '3', '4', '5'].map((misread) => ['A', misread]))).toEqual([['A']]);
});
