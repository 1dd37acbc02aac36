import { chromium } from '@playwright/test';
import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { colors } from '@/constants/theme';
import { createFrameRenderer } from '@/lib/drawings/animation';
import { findDrawing } from '@/lib/drawings/find-drawing';
import type { Picture } from '@/lib/drawings/picture';
import { findThumbnail } from '@/lib/drawings/still';
import { compileTimeline } from '@/lib/drawings/timeline';
import { MOVEMENTS } from '@/lib/movements/catalog';

import { findChromium } from './find-chromium';

// Renders each movement's thumbnail, key poses and midpoints (dashed) to PNG files.
// Usage: npx tsx dev/contact-sheet.ts [<movement id or category>...] [--thumbnails] [--size <px>]
//        [--per-sheet <count>] [--output <directory>]
const { values: options, positionals: selectors } = parseArgs({
  allowPositionals: true,
  options: {
    thumbnails: { type: 'boolean', default: false },
    size: { type: 'string', default: '160' },
    'per-sheet': { type: 'string', default: '12' },
    output: { type: 'string', default: 'dev/dist/contact-sheets' },
  },
});

const SHEET_WIDTH = 1560;
const STYLE = `
  body { display: flex; flex-wrap: wrap; gap: 3px; margin: 4px; font: bold 12px sans-serif; }
  figure { margin: 0; width: ${options.size}px; }
  figcaption { height: 14px; overflow: hidden; white-space: nowrap; }
  svg { display: block; background: ${colors.inset}; }
  .midpoint svg { outline: 1px dashed ${colors.figureFar}; outline-offset: -1px; }`;

function formatFigure({ viewBox, paths }: Picture, caption: string, className = ''): string {
  const elements = paths.map(({ paint, data }) => `<path fill="${colors[paint]}" d="${data}"/>`).join('');
  return `<figure class="${className}"><figcaption>${caption}</figcaption><svg viewBox="${viewBox}">${elements}</svg></figure>`;
}

function formatMovement(movementId: string): string {
  const drawing = findDrawing(movementId);
  const thumbnail = findThumbnail(movementId);
  if (!drawing || !thumbnail) throw new Error(`content/poses has no drawing for movementId ${movementId}`);
  const figures = [formatFigure(thumbnail, movementId)];
  if (options.thumbnails) return figures.join('');
  const renderFrame = createFrameRenderer(drawing);
  for (const { startSec, durationSec, isFade } of compileTimeline(drawing).segments) {
    if (durationSec === 0) continue;
    figures.push(formatFigure(renderFrame(startSec), ''));
    if (!isFade) figures.push(formatFigure(renderFrame(startSec + durationSec / 2), '', 'midpoint'));
  }
  return figures.join('');
}

function selectMovementIds(selector: string): string[] {
  const movements = MOVEMENTS.filter(({ id, category }) => id === selector || category === selector);
  if (movements.length === 0)
    throw new Error(`selector must be a movement id or category, received ${selector}`);
  return movements.map(({ id }) => id);
}

async function writeSheets(): Promise<void> {
  const movementIds =
    selectors.length > 0 ? selectors.flatMap(selectMovementIds) : MOVEMENTS.map(({ id }) => id);
  const countPerSheet = options.thumbnails ? movementIds.length : Number(options['per-sheet']);
  if (!(countPerSheet >= 1))
    throw new Error(`--per-sheet must be at least 1, received ${options['per-sheet']}`);
  const movementMarkup = movementIds.map(formatMovement);
  mkdirSync(options.output, { recursive: true });
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({ viewport: { width: SHEET_WIDTH, height: 100 } });
  for (let index = 0; index < movementMarkup.length; index += countPerSheet) {
    const filePath = path.join(options.output, `sheet-${index / countPerSheet + 1}.png`);
    await page.setContent(
      `<!doctype html><style>${STYLE}</style>${movementMarkup.slice(index, index + countPerSheet).join('')}`,
    );
    await page.screenshot({ path: filePath, fullPage: true });
    console.log(filePath);
  }
  await browser.close();
}

void writeSheets();
