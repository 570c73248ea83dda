// Renders the app icons and the splash image from the mark in lib/theme.
import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

import { lightColors } from '../lib/theme/colors';
import mark from '../lib/theme/mark.json';

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/images');

interface IconSpecification {
  fileName: string;
  sizePixels: number;
  /** The share of the image's width that the mark's box takes. */
  markRatio: number;
  background?: string;
}

const icons: IconSpecification[] = [
  { fileName: 'icon.png', sizePixels: 1024, markRatio: 0.84, background: lightColors.brand },
  // A launcher may mask everything outside the central 61% of an adaptive icon.
  { fileName: 'adaptive-icon.png', sizePixels: 1024, markRatio: 0.58 },
  { fileName: 'adaptive-icon-monochrome.png', sizePixels: 1024, markRatio: 0.58 },
  { fileName: 'notification-icon.png', sizePixels: 96, markRatio: 1.1 },
  // Android 12 masks the splash image with a circle.
  { fileName: 'splash-icon.png', sizePixels: 1024, markRatio: 0.9 },
];

function drawMark({ sizePixels, markRatio }: IconSpecification): Buffer {
  const boxSize = mark.viewBoxSize / markRatio;
  const origin = (mark.viewBoxSize - boxSize) / 2;
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePixels}" height="${sizePixels}"
       viewBox="${origin} ${origin} ${boxSize} ${boxSize}">
       <path d="${mark.path}" fill="none" stroke="${lightColors.onBrand}"
         stroke-width="${mark.strokeWidth}" stroke-linecap="round" stroke-linejoin="round"/>
     </svg>`,
  );
}

async function buildIcons(): Promise<void> {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  for (const icon of icons) {
    const image = sharp(drawMark(icon));
    // The App Store refuses an icon that has an alpha channel.
    if (icon.background) image.flatten({ background: icon.background });
    await image.png({ compressionLevel: 9 }).toFile(path.join(OUTPUT_DIRECTORY, icon.fileName));
  }
}

void buildIcons();
