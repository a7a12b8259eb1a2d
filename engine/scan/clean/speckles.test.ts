import { createField } from './field';
import { PAPER_LEVEL } from './illumination';
import { removeSpeckles } from './speckles';

const SIZE = { width: 100, height: 100 };
const MAX_INK = 200;
const FAINT_INK = 190;
const DARK_INK = 60;
const DOT_INDEX = 70 * SIZE.width + 50;

/** `marks` maps an offset from DOT_INDEX to a value. Grain covers the top half. Returns the value left at DOT_INDEX. */
function despeckleDot(marks: Record<number, number>, { isGrainy = true } = {}) {
  const minimums = createField(SIZE, PAPER_LEVEL);
  for (let y = 0; isGrainy && y < SIZE.height / 2; y += 3) {
    for (let x = 0; x < SIZE.width; x += 3) minimums.values[y * SIZE.width + x] = FAINT_INK;
  }
  for (const [offset, value] of Object.entries(marks)) minimums.values[DOT_INDEX + Number(offset)] = value;
  removeSpeckles(minimums, MAX_INK);
  return minimums.values[DOT_INDEX];
}

test('removes an isolated faint dot from a grainy photo', () => {
  expect(despeckleDot({ 0: FAINT_INK })).toBe(MAX_INK);
});

test('keeps an isolated faint dot in a photo without grain', () => {
  expect(despeckleDot({ 0: FAINT_INK }, { isGrainy: false })).toBe(FAINT_INK);
});

test('keeps an isolated dark dot', () => {
  expect(despeckleDot({ 0: DARK_INK })).toBe(DARK_INK);
});

test('keeps a faint dot beside a faint stroke', () => {
  const stroke = Object.fromEntries(Array.from({ length: 12 }, (_, index) => [index + 3, FAINT_INK]));
  expect(despeckleDot({ 0: FAINT_INK, ...stroke })).toBe(FAINT_INK);
});
