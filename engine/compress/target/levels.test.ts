import { findHighestLevel } from './levels';

describe('findHighestLevel', () => {
  it('finds the level at which a rising size reaches the limit', () => {
    expect(findHighestLevel(0, 2, (level) => level <= 0.73)).toBeCloseTo(0.73);
  });

  it('finds the higher of two ranges that fit', () => {
    expect(findHighestLevel(0, 2, (level) => level <= 0.5 || (level >= 1.2 && level <= 1.4))).toBeCloseTo(1.4);
  });

  it('returns the lowest level if none fits', () => {
    expect(findHighestLevel(0, 2, () => false)).toBe(0);
  });
});
