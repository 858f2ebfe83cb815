type Context = CanvasRenderingContext2D;

const WIDTH = 900;
const HEIGHT = 1200;
const TABLE_TOP = 860;
const WALL_COLORS = ['#3d2c1e', '#2f3b33', '#4a3a34', '#2c3642', '#54432a'];

const PINT_PATH = 'M270 300H630C640 500 580 640 572 960Q450 1000 328 960C320 640 260 500 270 300Z';
const BOTTLE_PATH = 'M-24 330H24L34 520Q92 580 92 660V960Q0 995 -92 960V660Q-92 580 -34 520Z';
const DEMIJOHN_PATH =
  'M405 330H495V410Q700 470 700 620V930Q700 990 450 990Q200 990 200 930V620Q200 470 405 410Z';

function createGradient(
  context: Context,
  left: number,
  right: number,
  colors: string[],
): CanvasGradient {
  const gradient = context.createLinearGradient(left, 0, right, 0);
  colors.forEach((color, index) => gradient.addColorStop(index / (colors.length - 1), color));
  return gradient;
}

function fillRectangle(
  context: Context,
  fillStyle: Context['fillStyle'],
  [x, y, width, height]: [number, number, number, number],
  radius = 0,
): void {
  context.fillStyle = fillStyle;
  context.beginPath();
  context.roundRect(x, y, width, height, radius);
  context.fill();
}

/** Runs `drawContents` clipped to `pathData`, then outlines that path as glass. */
function drawVessel(context: Context, pathData: string, drawContents: () => void): void {
  const path = new Path2D(pathData);
  context.save();
  context.clip(path);
  drawContents();
  context.restore();
  context.strokeStyle = '#ffffff55';
  context.lineWidth = 5;
  context.stroke(path);
}

function drawBackground(context: Context, index: number): void {
  fillRectangle(context, WALL_COLORS[index % WALL_COLORS.length] ?? '#000', [0, 0, WIDTH, HEIGHT]);
  for (let light = 1; light <= 14; light++) {
    const diameter = 70 + ((light * 37) % 90);
    const x = ((light * 263 + index * 151) % WIDTH) - 40;
    fillRectangle(context, '#ffcf7a22', [x, (light * 149) % 560, diameter, diameter], diameter);
  }
  const wood = createGradient(context, 0, WIDTH, ['#6b4423', '#a9743f', '#5d3a1d']);
  fillRectangle(context, wood, [0, TABLE_TOP, WIDTH, HEIGHT]);
  for (const y of [930, 1020, 1130]) fillRectangle(context, '#00000026', [0, y, WIDTH, 4]);
}

function drawPint(context: Context): void {
  drawVessel(context, PINT_PATH, () => {
    const beer = createGradient(context, 270, 630, ['#b9690c', '#f3b53a', '#e39a1c', '#a3560a']);
    fillRectangle(context, beer, [0, 0, WIDTH, HEIGHT]);
    fillRectangle(context, '#fdf3dc', [240, 260, 420, 160], 50);
    fillRectangle(context, '#ffffff4d', [345, 460, 20, 420], 10);
    for (let bubble = 1; bubble <= 30; bubble++) {
      const y = 450 + ((bubble * 131) % 480);
      fillRectangle(context, '#ffffff66', [390 + ((bubble * 53) % 170), y, 7, 7], 7);
    }
  });
}

function drawBottles(context: Context): void {
  for (const centerX of [220, 450, 680]) {
    context.setTransform(1, 0, 0, 1, centerX, 0);
    drawVessel(context, BOTTLE_PATH, () => {
      const glass = createGradient(context, -92, 92, ['#2a1204', '#8a4712', '#3a1a06', '#1d0c02']);
      fillRectangle(context, glass, [-100, 0, 200, HEIGHT]);
      fillRectangle(context, '#f3e7cc', [-100, 700, 200, 170]);
      fillRectangle(context, '#b8541c', [-42, 743, 84, 84], 42);
    });
    fillRectangle(context, '#d9a93c', [-31, 312, 62, 26], 7);
  }
}

function drawDemijohn(context: Context): void {
  drawVessel(context, DEMIJOHN_PATH, () => {
    const wort = createGradient(context, 200, 700, ['#8d4f10', '#dc9a33', '#b9701a', '#74400c']);
    fillRectangle(context, '#ffffff22', [0, 0, WIDTH, HEIGHT]);
    fillRectangle(context, wort, [0, 580, WIDTH, HEIGHT]);
    fillRectangle(context, '#ecdcb8', [0, 540, WIDTH, 55]);
    fillRectangle(context, '#d8c092', [0, 940, WIDTH, 60]);
    fillRectangle(context, '#ffffff40', [250, 630, 22, 270], 11);
  });
  fillRectangle(context, '#c4552b', [412, 292, 76, 50], 8);
  fillRectangle(context, '#ffffff88', [442, 220, 16, 74]);
  fillRectangle(context, '#ffffff88', [418, 130, 64, 96], 22);
}

const SUBJECTS = [drawPint, drawDemijohn, drawBottles];

/** Returns a data URI of a picture that differs with `index`. */
export function drawScene(index: number): string {
  const canvas = Object.assign(document.createElement('canvas'), { width: WIDTH, height: HEIGHT });
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The canvas has no 2d context');
  drawBackground(context, index);
  SUBJECTS[index % SUBJECTS.length]?.(context);
  return canvas.toDataURL('image/jpeg');
}
