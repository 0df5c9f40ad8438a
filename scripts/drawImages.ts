import {
  createCanvas,
  GlobalFonts,
  Path2D,
  type SKRSContext2D,
} from '@napi-rs/canvas';
import {mkdirSync, writeFileSync} from 'node:fs';
import {createRequire} from 'node:module';

import {isStage, PHASES} from '../src/domain/stage';
import {
  ARC,
  DIGIT,
  GROUP_COLORS,
  GROUPS,
  IMAGE_SCALE,
  RING,
} from '../src/frontend/lib/map/groups';
import {colors, phaseColors} from '../src/frontend/lib/theme';

// Draws the app's icon and marker images from the palette: `npm run draw`.

const ASSETS = 'src/frontend/assets';

type Painter = (context: SKRSContext2D) => void;

/** The painter's origin is the middle of the image. */
function draw(
  name: string,
  width: number,
  height: number,
  scale: number,
  paint: Painter,
): void {
  const canvas = createCanvas(width * scale, height * scale);
  const context = canvas.getContext('2d');
  context.scale(scale, scale);
  context.translate(width / 2, height / 2);
  paint(context);
  writeFileSync(`${ASSETS}/${name}.png`, canvas.toBuffer('image/png'));
}

function fill(context: SKRSContext2D, color: string, path: string): void {
  context.fillStyle = color;
  context.fill(new Path2D(path));
}

const PIN = 'M0 30C-6 22-22 10-22-7A22 22 0 0 1 22-7C22 10 6 22 0 30Z';

/** Three blocks, each taller and at a later stage than the last. */
const BLOCKS = [
  [phaseColors.zone_designation, 'M-13-4h7.6v9H-13Z'],
  [phaseColors.association_approval, 'M-3.8-11h7.6V5h-7.6Z'],
  [phaseColors.management_disposal, 'M5.4-18H13V5H5.4Z'],
] as const;

const paintMark: Painter = context => {
  fill(context, colors.white, PIN);
  BLOCKS.forEach(([color, path]) => fill(context, color, path));
};

mkdirSync(`${ASSETS}/markers`, {recursive: true});

draw('icon', 80, 80, 12.8, context => {
  fill(context, colors.navy, 'M-40-40h80v80h-80Z');
  paintMark(context);
});
// The margin is what Android's adaptive icon may crop.
draw('mark', 128, 128, 8, paintMark);
draw('notification', 64, 64, 1.5, context => {
  fill(context, colors.white, PIN);
  context.globalCompositeOperation = 'destination-out';
  BLOCKS.forEach(([color, path]) => fill(context, color, path));
});

GlobalFonts.registerFromPath(
  createRequire(import.meta.url).resolve(
    '@fontsource/noto-sans-kr/files/noto-sans-kr-latin-700-normal.woff2',
  ),
  'Digits',
);
for (const digit of '0123456789') {
  draw(
    `markers/digit-${digit}`,
    DIGIT.width + 2,
    DIGIT.height,
    IMAGE_SCALE,
    context => {
      Object.assign(context, {
        font: '14px Digits',
        textAlign: 'center',
        fillStyle: colors.ink,
      });
      context.fillText(digit, 0, 5.2);
    },
  );
}

for (const group of GROUPS) {
  draw(`markers/arc-${group}`, ARC.width, ARC.height, IMAGE_SCALE, context => {
    // A little longer than its share, so that no seam shows between two arcs.
    const reach = Math.PI / RING.arcs + 0.025;
    Object.assign(context, {
      strokeStyle: GROUP_COLORS[group],
      lineWidth: RING.width,
    });
    context.arc(
      0,
      -ARC.offset,
      RING.radius - RING.width / 2,
      -Math.PI / 2 - reach,
      -Math.PI / 2 + reach,
    );
    context.stroke();
  });
}

for (const phase of PHASES.filter(one => !isStage(one))) {
  draw(`markers/work-${phase}`, 30, 30, IMAGE_SCALE, context => {
    const diamond = (reach: number) =>
      `M0 ${-reach}L${reach} 0L0 ${reach}L${-reach} 0Z`;
    fill(context, `${colors.ink}8C`, diamond(15));
    fill(context, colors.white, diamond(13.6));
    fill(context, phaseColors[phase], diamond(11));
  });
}
