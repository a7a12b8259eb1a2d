import { createBitmapTexture, renderScene, type SceneOptions, type Texture } from '@/testing/scanScenes';

export const SCENE_NAMES = ['invoice', 'letter', 'outOfFocus', 'emptyDesk'] as const;
export type SceneName = (typeof SCENE_NAMES)[number];

export const SCENE_SIZE = { width: 1200, height: 1600 };
const SHEET_SIZE = { width: 840, height: 1188 };
const INK = '#26303F';
const ACCENT = '#1B6370';
const INVOICE_ROWS = [
  ['Oak shelving', '4', '120.00', '480.00'],
  ['Wall brackets', '8', '12.50', '100.00'],
  ['Desk top, oiled', '1', '340.00', '340.00'],
  ['Fitting, hours', '6', '45.00', '270.00'],
  ['Delivery', '1', '50.00', '50.00'],
];
const LETTER_LINES = [
  'Thank you for your order of shelving and a desk top.',
  'We will deliver and fit them on the day that we agreed.',
  'Please keep the room clear, and leave a socket free.',
  'The oil needs two days to dry before the desk is used.',
  'Payment is due within thirty days.',
  '',
];

function createContext(width: number, height: number): CanvasRenderingContext2D {
  const context = Object.assign(document.createElement('canvas'), { width, height }).getContext('2d');
  if (!context) throw new Error('the canvas has no 2D context');
  return context;
}

function drawText(
  sheet: CanvasRenderingContext2D,
  text: string,
  x: number,
  y: number,
  font = '24px',
  color = INK,
): void {
  Object.assign(sheet, { font: `${font} sans-serif`, fillStyle: color }).fillText(text, x, y);
}

function drawInvoice(sheet: CanvasRenderingContext2D): void {
  const columnLefts = [90, 420, 530, 670];
  drawText(sheet, 'Invoice', 70, 160, 'bold 72px', ACCENT);
  sheet.fillRect(70, 370, 700, 56);
  drawText(sheet, 'Billed to', 70, 250, 'bold 24px');
  drawText(sheet, 'Studio 4, Mill Yard, 12 Sample Street', 70, 288);
  ['Item', 'Qty', 'Price', 'Amount'].forEach((text, index) =>
    drawText(sheet, text, columnLefts[index], 407, 'bold 22px', 'white'),
  );
  INVOICE_ROWS.forEach((row, rowIndex) =>
    row.forEach((text, index) => drawText(sheet, text, columnLefts[index], 480 + rowIndex * 62)),
  );
  drawText(sheet, 'Total  1,240.00', 450, 840, 'bold 38px');
  drawText(sheet, LETTER_LINES[4], 70, 1040);
  Object.assign(sheet, { strokeStyle: '#E07B39', lineWidth: 20 }).arc(720, 130, 34, 0, 2 * Math.PI);
  sheet.stroke();
}

function drawLetter(sheet: CanvasRenderingContext2D): void {
  drawText(sheet, 'Delivery note', 80, 150, 'bold 48px');
  for (let index = 0; index < 18; index++)
    drawText(sheet, LETTER_LINES[index % LETTER_LINES.length], 80, 240 + index * 42);
  drawText(sheet, 'A. Moor', 80, 1060, 'italic 52px', '#2440B0');
}

function createPrint(drawSheet: (sheet: CanvasRenderingContext2D) => void): Texture {
  const { width, height } = SHEET_SIZE;
  const sheet = createContext(width, height);
  Object.assign(sheet, { fillStyle: 'white' }).fillRect(0, 0, width, height);
  drawSheet(sheet);
  return createBitmapTexture({
    ...SHEET_SIZE,
    channelCount: 4,
    data: new Uint8Array(sheet.getImageData(0, 0, width, height).data.buffer),
  });
}

function getSceneOptions(name: SceneName): SceneOptions {
  if (name === 'emptyDesk') return { print: null };
  if (name === 'letter') return { print: createPrint(drawLetter), rotation: -0.06, paperColor: [238, 228, 200] };
  return { print: createPrint(drawInvoice), paperColor: [240, 238, 230] };
}

const renderedScenes = new Map<SceneName, HTMLCanvasElement>();

function renderSceneCanvas(name: SceneName): HTMLCanvasElement {
  const { width, height } = SCENE_SIZE;
  const pose = { height: 0.64, offset: { x: 0, y: 0.01 } };
  const { data } = renderScene({ size: SCENE_SIZE, shadowDepth: 0.2, ...pose, ...getSceneOptions(name) }).bitmap;
  const pixels = new Uint8ClampedArray(width * height * 4).fill(255);
  for (let offset = 0; offset < data.length; offset++) pixels[offset + Math.floor(offset / 3)] = data[offset];
  const context = createContext(width, height);
  context.putImageData(new ImageData(pixels, width, height), 0, 0);
  return context.canvas;
}

export function drawScene(context: CanvasRenderingContext2D, name: SceneName): void {
  const scene = renderedScenes.get(name) ?? renderSceneCanvas(name);
  renderedScenes.set(name, scene);
  context.filter = name === 'outOfFocus' ? 'blur(5px)' : 'none';
  context.drawImage(scene, 0, 0);
}
