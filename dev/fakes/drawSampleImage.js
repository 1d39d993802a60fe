import { applyOpacity, palettes } from '../../src/constants/palettes';

const WIDTH = 600;
const HEIGHT = 800;
const GRAY_IMAGE_URI =
  'data:image/jpeg;base64,/9j/2wBDAAEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQH/wAALCAAEAAMBAREA/8QAFAABAAAAAAAAAAAAAAAAAAAAAP/EABQQAQAAAAAAAAAAAAAAAAAAAAD/2gAIAQEAAD8AP//Z';

/**
 * Returns the JPEG data URI of a figure in the palette color `colorName`. Node and phones have no
 * canvas, and get a gray image of 3 × 4 pixels.
 */
export function drawSampleImage(colorName, { offsetX = 0 } = {}) {
  if (typeof document === 'undefined') {
    return GRAY_IMAGE_URI;
  }
  const color = palettes.light[colorName];
  const canvas = Object.assign(document.createElement('canvas'), { width: WIDTH, height: HEIGHT });
  const context = canvas.getContext('2d');
  for (const fillStyle of [palettes.light.page, applyOpacity(color, 0.22)]) {
    context.fillStyle = fillStyle;
    context.fillRect(0, 0, WIDTH, HEIGHT);
  }
  context.translate(offsetX, 0);
  context.fillStyle = applyOpacity(color, 0.42);
  context.arc(300, 265, 92, 0, 2 * Math.PI);
  context.fill();
  context.fill(new Path2D('M115 800C115 530 175 400 300 400S485 530 485 800Z'));
  return canvas.toDataURL('image/jpeg', 0.8);
}
