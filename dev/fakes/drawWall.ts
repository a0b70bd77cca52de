const WIDTH_PX = 1600;
const HEIGHT_PX = 1200;
const JOINT_PX = 8;

const FINISHES = [
  { width: 240, height: 84, hue: 14, saturation: 48, lightness: 46 },
  { width: 260, height: 130, hue: 172, saturation: 26, lightness: 56 },
  { width: 400, height: 200, hue: 36, saturation: 22, lightness: 72 },
  { width: 220, height: 110, hue: 212, saturation: 34, lightness: 48 },
] as const;

let photoCount = 0;

/** Draws a brick or tiled wall, with the next finish on each call. */
export function drawWall() {
  const { width, height, hue, saturation, lightness } =
    FINISHES[photoCount++ % FINISHES.length] ?? FINISHES[0];
  const canvas = new OffscreenCanvas(WIDTH_PX, HEIGHT_PX);
  const context = canvas.getContext('2d') as OffscreenCanvasRenderingContext2D;

  context.fillStyle = '#e7e2d9';
  context.fillRect(0, 0, WIDTH_PX, HEIGHT_PX);
  for (let row = 0; row * height < HEIGHT_PX; row++) {
    for (let x = (row % 2) * (-width / 2); x < WIDTH_PX; x += width) {
      context.fillStyle = `hsl(${hue} ${saturation}% ${lightness + Math.random() * 10 - 5}%)`;
      context.fillRect(x, row * height, width - JOINT_PX, height - JOINT_PX);
    }
  }

  const lighting = context.createLinearGradient(0, 0, WIDTH_PX, HEIGHT_PX);
  lighting.addColorStop(0, '#ffffff33');
  lighting.addColorStop(1, '#00000044');
  context.fillStyle = lighting;
  context.fillRect(0, 0, WIDTH_PX, HEIGHT_PX);
  return canvas;
}
