import { writeFile } from 'node:fs/promises';
import { createCanvas, GlobalFonts, loadImage } from '@napi-rs/canvas';

import { darkColors, lightColors } from '@/lib/theme/colors';

const COLUMN_COUNT = 8;
const ROW_COUNT = 2;
const GAP = 16;
const CAPTION_HEIGHT = 30;
const PHONE_RADIUS = 28;

GlobalFonts.registerFromPath(
  require.resolve('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf'),
  'Inter',
);

export interface Capture {
  caption: string;
  image: Buffer;
}

function sumWithGaps(values: number[]): number {
  return values.reduce((total, value) => total + value + GAP, GAP);
}

/** Draws each row of captures from left to right, with a caption above each capture. */
export async function drawContactSheet(rows: Capture[][]): Promise<Buffer> {
  const imageRows = await Promise.all(
    rows.map((row) => Promise.all(row.map(({ image }) => loadImage(image)))),
  );
  const rowHeights = imageRows.map(
    (images) => CAPTION_HEIGHT + Math.max(...images.map(({ height }) => height)),
  );
  const rowWidths = imageRows.map((images) => sumWithGaps(images.map(({ width }) => width)));
  const canvas = createCanvas(Math.max(...rowWidths), sumWithGaps(rowHeights));
  const context = canvas.getContext('2d');
  context.fillStyle = lightColors.onSurfaceVariant;
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.fillStyle = darkColors.onSurface;
  context.font = '18px Inter';
  context.textBaseline = 'top';

  imageRows.forEach((images, rowIndex) => {
    const top = sumWithGaps(rowHeights.slice(0, rowIndex));
    images.forEach((image, columnIndex) => {
      const left = sumWithGaps(images.slice(0, columnIndex).map(({ width }) => width));
      context.fillText(rows[rowIndex]![columnIndex]!.caption, left, top, image.width);
      context.save();
      context.beginPath();
      context.roundRect(left, top + CAPTION_HEIGHT, image.width, image.height, PHONE_RADIUS);
      context.clip();
      context.drawImage(image, left, top + CAPTION_HEIGHT);
      context.restore();
    });
  });

  return canvas.encode('png');
}

interface SheetWriter {
  add: (captures: Capture[]) => Promise<void>;
  /** Writes the last, incomplete sheet. */
  flush: () => Promise<void>;
}

/** Writes `${pathPrefix}-01.png`, `-02.png` and so on, each as soon as it is full. */
export function createSheetWriter(pathPrefix: string): SheetWriter {
  const pendingCaptures: Capture[] = [];
  let sheetCount = 0;

  async function flush(): Promise<void> {
    if (pendingCaptures.length === 0) return;
    const rows: Capture[][] = [];
    while (pendingCaptures.length > 0) rows.push(pendingCaptures.splice(0, COLUMN_COUNT));
    sheetCount += 1;
    const outputPath = `${pathPrefix}-${String(sheetCount).padStart(2, '0')}.png`;
    await writeFile(outputPath, await drawContactSheet(rows));
    console.log(outputPath);
  }

  async function add(captures: Capture[]): Promise<void> {
    pendingCaptures.push(...captures);
    if (pendingCaptures.length >= COLUMN_COUNT * ROW_COUNT) await flush();
  }

  return { add, flush };
}
