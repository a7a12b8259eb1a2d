import { transformPoint, type Matrix } from '@/domain/geometry';
import { formatNumbers } from '@/engine/pdf/writer/formatNumbers';
import { StateContext } from './StateContext';

type CornerRadius = number | { x: number; y: number };

const FULL_TURN = 2 * Math.PI;
const QUARTER_TURN = Math.PI / 2;
const COORDINATE_DECIMAL_COUNT = 2;

/** Returns the signed angle that an arc covers, by the rules of the HTML standard. */
function getSweepAngle(startAngle: number, endAngle: number, isCounterclockwise: boolean): number {
  const sign = isCounterclockwise ? -1 : 1;
  const angle = (endAngle - startAngle) * sign;
  return sign * (angle >= FULL_TURN ? FULL_TURN : ((angle % FULL_TURN) + FULL_TURN) % FULL_TURN);
}

function formatPoints(coordinates: number[], matrix: Matrix): string {
  const transformed: number[] = [];
  for (let index = 0; index < coordinates.length; index += 2) {
    const { x, y } = transformPoint({ x: coordinates[index], y: coordinates[index + 1] }, matrix);
    transformed.push(x, y);
  }
  return formatNumbers(transformed, COORDINATE_DECIMAL_COUNT);
}

/** The path methods of a 2D context. */
export class PathContext extends StateContext {
  /** PDF path operators, in canvas pixels. */
  protected path = '';
  private currentPoint = [0, 0];

  beginPath(): void {
    this.path = '';
  }

  closePath(): void {
    if (this.path) this.path += 'h ';
  }

  moveTo(x: number, y: number): void {
    this.addSegment('m', [x, y]);
  }

  lineTo(x: number, y: number): void {
    this.addSegment(this.path ? 'l' : 'm', [x, y]);
  }

  bezierCurveTo(...coordinates: number[]): void {
    if (!this.path) this.moveTo(coordinates[0], coordinates[1]);
    this.addSegment('c', coordinates);
  }

  quadraticCurveTo(controlX: number, controlY: number, x: number, y: number): void {
    const [startX, startY] = this.currentPoint;
    const firstControl = [(startX + 2 * controlX) / 3, (startY + 2 * controlY) / 3];
    this.bezierCurveTo(...firstControl, (x + 2 * controlX) / 3, (y + 2 * controlY) / 3, x, y);
  }

  rect(x: number, y: number, width: number, height: number): void {
    this.path += this.formatRect(x, y, width, height);
  }

  /** Every corner takes the first radius. */
  roundRect(x: number, y: number, width: number, height: number, radii: CornerRadius | CornerRadius[] = 0): void {
    const [corner] = [radii].flat();
    const radius = Math.min(typeof corner === 'number' ? corner : corner.x, width / 2, height / 2);
    const [left, top, right, bottom] = [x + radius, y + radius, x + width - radius, y + height - radius];
    this.moveTo(x + width, bottom);
    this.arc(right, bottom, radius, 0, QUARTER_TURN);
    this.arc(left, bottom, radius, QUARTER_TURN, Math.PI);
    this.arc(left, top, radius, Math.PI, -QUARTER_TURN);
    this.arc(right, top, radius, -QUARTER_TURN, 0);
    this.closePath();
  }

  arc(x: number, y: number, radius: number, startAngle: number, endAngle: number, isCounterclockwise = false): void {
    this.ellipse(x, y, radius, radius, 0, startAngle, endAngle, isCounterclockwise);
  }

  ellipse(
    x: number,
    y: number,
    radiusX: number,
    radiusY: number,
    rotation: number,
    startAngle: number,
    endAngle: number,
    isCounterclockwise = false,
  ): void {
    this.save();
    this.translate(x, y);
    this.rotate(rotation);
    this.addArc(radiusX, radiusY, startAngle, getSweepAngle(startAngle, endAngle, isCounterclockwise));
    this.restore();
  }

  protected formatRect(x: number, y: number, width: number, height: number): string {
    if (!Number.isFinite(x + y + width + height)) return '';
    const formatCorner = (...corner: number[]): string => formatPoints(corner, this.matrix);
    const [right, bottom] = [x + width, y + height];
    return `${formatCorner(x, y)} m ${formatCorner(right, y)} l ${formatCorner(right, bottom)} l ${formatCorner(x, bottom)} l h `;
  }

  /** Approximates an arc around the origin with one cubic curve per quarter turn. */
  private addArc(radiusX: number, radiusY: number, startAngle: number, sweepAngle: number): void {
    const curveCount = Math.ceil(Math.abs(sweepAngle) / QUARTER_TURN);
    const curveAngle = sweepAngle / curveCount;
    const handleLength = (4 / 3) * Math.tan(curveAngle / 4);
    const getPoint = (angle: number, tangentOffset = 0): [number, number] => [
      radiusX * (Math.cos(angle) - tangentOffset * Math.sin(angle)),
      radiusY * (Math.sin(angle) + tangentOffset * Math.cos(angle)),
    ];
    this.lineTo(...getPoint(startAngle));
    for (let index = 0; index < curveCount; index++) {
      const [from, to] = [startAngle + index * curveAngle, startAngle + (index + 1) * curveAngle];
      this.bezierCurveTo(...getPoint(from, handleLength), ...getPoint(to, -handleLength), ...getPoint(to));
    }
  }

  private addSegment(operator: string, coordinates: number[]): void {
    if (!coordinates.every(Number.isFinite)) return;
    this.path += `${formatPoints(coordinates, this.matrix)} ${operator} `;
    this.currentPoint = coordinates.slice(-2);
  }
}
