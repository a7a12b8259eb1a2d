import { transformRect, type Matrix, type Rect } from '@/domain/geometry';

/** A degenerate clip path still covers the pixels that it touches. */
const MIN_EXTENT = 1e-3;

/** The bounding box of the points and control points of a path under construction. */
export class PathBounds {
  private minX = Infinity;
  private minY = Infinity;
  private maxX = -Infinity;
  private maxY = -Infinity;

  addPoint(x: number, y: number): void {
    if (x < this.minX) this.minX = x;
    if (x > this.maxX) this.maxX = x;
    if (y < this.minY) this.minY = y;
    if (y > this.maxY) this.maxY = y;
  }

  /** Returns undefined for a path with no points. */
  getBox(matrix: Matrix): Rect | undefined {
    const { minX, minY, maxX, maxY } = this;
    if (minX > maxX) return undefined;
    const box = transformRect({ x: minX, y: minY, width: maxX - minX, height: maxY - minY }, matrix);
    return { ...box, width: Math.max(box.width, MIN_EXTENT), height: Math.max(box.height, MIN_EXTENT) };
  }

  clearPoints(): void {
    this.minX = this.minY = Infinity;
    this.maxX = this.maxY = -Infinity;
  }
}
