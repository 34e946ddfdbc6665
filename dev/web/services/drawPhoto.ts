import { saveTemporaryFile } from './browserFiles';

/** The color, x, y, width and height of each part of a wellhead in a field. */
const SHAPES = [
  ['#BFDDF2', 0, 0, 1200, 380],
  ['#5F7F4F', 0, 330, 1200, 70],
  ['#93A86C', 0, 400, 1200, 500],
  ['#CFCBC2', 380, 690, 440, 90],
  ['#59677A', 540, 330, 120, 400],
  ['#3B4656', 525, 300, 150, 50],
  ['#F2C318', 300, 420, 46, 390],
  ['#F2C318', 854, 420, 46, 390],
] as const;

/** Draws the image that the preview's camera returns, and returns its URI. */
export async function drawPhoto(): Promise<string> {
  const canvas = new OffscreenCanvas(1200, 900);
  const context = canvas.getContext('2d')!;
  for (const [color, x, y, width, height] of SHAPES) {
    context.fillStyle = color;
    context.fillRect(x, y, width, height);
  }
  return saveTemporaryFile(await canvas.convertToBlob({ type: 'image/jpeg' }));
}
