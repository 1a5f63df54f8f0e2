type Context = OffscreenCanvasRenderingContext2D;

const HORIZON_Y = 450;
const VANISHING_X = 560;
/** Wheat, mustard in flower and a ploughed field, as hue, saturation and lightness. */
const CROP_COLORS = [
  [92, 48, 36],
  [56, 72, 46],
  [30, 32, 40],
] as const;

/** A linear congruential generator, so that screenshots are repeatable. */
function createRandom(seed: number): () => number {
  let state = seed + 1;
  return () => (state = (state * 48271) % 2147483647) / 2147483647;
}

function fillEllipse(
  context: Context,
  color: string,
  [x, y]: [number, number],
  radiusX: number,
  radiusY = radiusX,
) {
  context.fillStyle = color;
  context.beginPath();
  context.ellipse(x, y, radiusX, radiusY, 0, 0, 2 * Math.PI);
  context.fill();
}

function drawSky(context: Context, random: () => number): void {
  const gradient = context.createLinearGradient(0, 0, 0, HORIZON_Y);
  gradient.addColorStop(0, '#7FB2DE');
  gradient.addColorStop(1, '#E9EBDD');
  context.fillStyle = gradient;
  context.fillRect(0, 0, 900, HORIZON_Y);
  for (let index = 0; index < 60; index++) {
    const center: [number, number] = [random() * 900, 90 + random() * 200];
    fillEllipse(context, 'rgba(255,255,255,0.07)', center, 60 + random() * 90, 8 + random() * 14);
  }
}

function drawTrees(context: Context, random: () => number): void {
  for (let index = 0; index < 420; index++) {
    const x = random() * 900;
    const canopyHeight = 14 + 62 * Math.max(0, Math.sin(x / 58) * Math.sin(x / 170 + 0.6));
    const color = `hsl(${110 + random() * 25} 26% ${22 + random() * 14}%)`;
    fillEllipse(context, color, [x, HORIZON_Y - random() * canopyHeight], 7 + random() * 11);
  }
}

function drawCrop(context: Context, random: () => number, variant: number): void {
  const [hue, saturation, lightness] = CROP_COLORS[variant % CROP_COLORS.length] ?? CROP_COLORS[0];
  context.fillStyle = `hsl(${hue} ${saturation}% ${lightness}%)`;
  context.fillRect(0, HORIZON_Y, 900, 1200 - HORIZON_Y);
  for (let index = 0; index < 9000; index++) {
    const nearness = (index / 9000) ** 2;
    const x = random() * 900;
    const y = HORIZON_Y + 4 + nearness * 790;
    context.strokeStyle = `hsl(${hue + random() * 16 - 8} ${saturation}% ${lightness + random() * 24 - 12}%)`;
    context.lineWidth = 0.8 + nearness * 3;
    context.beginPath();
    context.moveTo(x, y);
    context.lineTo(x + (random() - 0.5) * 24 * nearness, y - 3 - 44 * nearness);
    context.stroke();
  }
}

function drawBoundary(context: Context): void {
  context.fillStyle = '#A88B5E';
  context.fill(
    new Path2D(
      `M${VANISHING_X} ${HORIZON_Y}h6Q470 760 400 1200H170Q380 760 ${VANISHING_X} ${HORIZON_Y}`,
    ),
  );
  fillEllipse(context, 'rgba(0,0,0,0.25)', [448, 818], 62, 13);
  context.fillStyle = '#ECE8DC';
  context.fill(new Path2D('M385 820V715q0-36 36-36t36 36V820z'));
  context.fillStyle = '#B8432F';
  context.fill(new Path2D('M385 722v-7q0-36 36-36t36 36v7z'));
}

export function drawField(context: Context, variant: number): void {
  const random = createRandom(variant);
  drawSky(context, random);
  drawTrees(context, random);
  drawCrop(context, random, variant);
  drawBoundary(context);
}
