import { selectFineness } from './fineness';

const smoothPlane = new Float32Array(100).fill(0.8);
const detailedPlane = new Float32Array(100).fill(0.02);

describe('selectFineness', () => {
  it('selects the finest steps for a smooth grey image', () => {
    expect(selectFineness(smoothPlane, [])).toBe(1);
  });

  it('selects the usual steps for an image with coloured detail', () => {
    expect(selectFineness(smoothPlane, [smoothPlane, detailedPlane])).toBe(0);
  });

  it('selects coarser steps for hard edges than for smooth shading', () => {
    expect(selectFineness(detailedPlane, [])).toBeLessThan(selectFineness(smoothPlane, []));
  });
});
