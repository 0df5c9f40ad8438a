import {createCanvas, type SKRSContext2D as Context} from '@napi-rs/canvas';

import {makeRandom, type Random} from './random';
import {PHOTO_CAPTIONS} from './words';
import {PHOTO_SCENES, photoName} from './works';

const WIDTH = 1200;
const HEIGHT = 800;
const GROUND = 640;
const FLOOR = 52;

const SCENES = [
  {sky: ['#5f9fdc', '#dcecf7'], city: '#a9bfd3', crane: '#f0b323'},
  {sky: ['#8e9cab', '#e6e9ec'], city: '#b3bcc6', crane: '#d9482b'},
  {sky: ['#6f86b8', '#fbd9ae'], city: '#b4a8b2', crane: '#f08a24'},
] as const;

/** Each scene's site at each step of building, as JPEG by file name. */
export async function drawPhotos(): Promise<Record<string, Buffer>> {
  const photos = Array.from({length: PHOTO_SCENES}).flatMap((_, scene) =>
    PHOTO_CAPTIONS.map(async (_, step) => {
      const canvas = createCanvas(WIDTH, HEIGHT);
      drawSite(canvas.getContext('2d'), scene, step);
      return [photoName(scene, step), await canvas.encode('jpeg', 82)] as const;
    }),
  );
  return Object.fromEntries(await Promise.all(photos));
}

function drawSite(context: Context, scene: number, step: number): void {
  const {sky, city, crane} = SCENES[scene % SCENES.length]!;
  const gradient = context.createLinearGradient(0, 0, 0, GROUND);
  sky.forEach((colour, stop) => gradient.addColorStop(stop, colour));
  context.fillStyle = gradient;
  context.fillRect(0, 0, WIDTH, HEIGHT);

  drawSkyline(context, makeRandom(scene), city);
  const left = 220 + scene * 50;
  const floors = [0, 2, 5, 8][step]!;
  drawFrame(context, left, floors);
  drawCrane(context, left + 580, GROUND - floors * FLOOR - 90, crane);
  drawForeground(context, crane);
}

function box(
  context: Context,
  colour: string,
  ...rect: [number, number, number, number]
): void {
  context.fillStyle = colour;
  context.fillRect(...rect);
}

function drawSkyline(context: Context, random: Random, colour: string): void {
  for (let x = -20; x < WIDTH; x += random.int(95, 140)) {
    const top = GROUND - random.int(140, 340);
    box(context, colour, x, top, 88, GROUND - top);
    for (let y = top + 14; y < GROUND; y += 20) {
      box(context, '#ffffff40', x + 10, y, 68, 7);
    }
  }
}

function drawFrame(context: Context, left: number, floors: number): void {
  context.fillStyle = '#8a6b4a';
  context.beginPath();
  context.ellipse(left + 120, GROUND, 260, floors ? 70 : 130, 0, Math.PI, 0);
  context.fill();
  for (let floor = 0; floor <= floors; floor++) {
    const top = GROUND - 50 - (floor + 1) * FLOOR;
    const open = floor === floors;
    if (!open) {
      const glazed = floor < floors - 4;
      box(
        context,
        glazed ? '#6f9bb8' : '#4c525acc',
        left,
        top,
        494,
        FLOOR + 50 * +!floor,
      );
      box(context, '#d5d2cb', left - 10, top, 514, 11);
    }
    for (let x = left; x <= left + 480; x += 80) {
      if (open)
        box(context, '#7a4632', x + 4, top + 14, 6, floors ? FLOOR - 14 : 90);
      else box(context, '#bfbcb4', x, top + 11, 14, FLOOR - 11);
    }
  }
}

function drawCrane(
  context: Context,
  x: number,
  clearOf: number,
  colour: string,
): void {
  const top = Math.min(clearOf, 300) - 40;
  context.strokeStyle = colour;
  context.lineWidth = 5;
  context.strokeRect(x, top, 32, GROUND - top);
  context.strokeRect(x - 470, top, 640, 22);
  context.beginPath();
  for (let y = top, side = 0; y < GROUND; y += 32, side = 32 - side) {
    context.lineTo(x + side, y);
  }
  context.moveTo(x - 470, top);
  for (let at = x - 450, drop = 22; at <= x + 170; at += 20, drop = 22 - drop) {
    context.lineTo(at, top + drop);
  }
  context.moveTo(x - 330, top);
  context.lineTo(x + 16, top - 62);
  context.lineTo(x + 160, top);
  context.stroke();
  box(context, '#6b7078', x + 110, top + 22, 60, 44);
  box(context, '#30343a', x - 300, top + 22, 3, 56);
  box(context, '#7a4632', x - 360, top + 78, 124, 12);
}

function drawForeground(context: Context, stripe: string): void {
  box(context, '#f1f2f0', 0, GROUND - 40, WIDTH, 100);
  box(context, stripe, 0, GROUND - 18, WIDTH, 12);
  for (let x = 0; x < WIDTH; x += 60)
    box(context, '#0000001a', x, GROUND - 40, 2, 100);
  box(context, '#b4b1a9', 0, GROUND + 60, WIDTH, 26);
  box(context, '#4a4e54', 0, GROUND + 86, WIDTH, HEIGHT);
  for (let x = 30; x < WIDTH; x += 200)
    box(context, '#e8e6df', x, HEIGHT - 30, 110, 7);
}
