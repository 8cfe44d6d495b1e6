import path from 'node:path';

import { COLORS } from '@/lib/theme/colors';
import { launchChromium } from '@/tests/browser/support/launch-chromium';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

/** In a 100 × 100 view box centered on the origin. The bead is 100 long. */
const RIPPLE_RADIUS = 22;
const RIPPLE_CENTERS = [-28, -14, 0, 14, 28];
const RIPPLE_GAP = 2.6;

/** From the cooled start of the bead to the weld pool. */
const WELD_COLORS = ['#A8480C', '#CB5F10', '#EA7518', COLORS.light.accent, 'url(#pool)'];
const GRAY_COLORS = ['#707070', '#8E8E8E', '#ADADAD', '#CECECE', '#FFFFFF'];
const WHITE_COLORS = RIPPLE_CENTERS.map(() => '#FFFFFF');

interface Icon {
  file: string;
  sizePx?: number;
  /** The bead's length as a fraction of the image's width. */
  scale: number;
  colors: string[];
  background?: string;
  cornerRadius?: number;
}

const BACKGROUND = COLORS.light.resultSurface;

// Android's launchers crop an adaptive icon to a circle of 61 % of its width.
const ICONS: Icon[] = [
  { file: 'assets/icon.png', scale: 0.82, colors: WELD_COLORS, background: BACKGROUND },
  { file: 'assets/icon-dark.png', scale: 0.82, colors: WELD_COLORS },
  { file: 'assets/icon-tinted.png', scale: 0.82, colors: GRAY_COLORS, background: '#000000' },
  { file: 'assets/adaptive-icon.png', scale: 0.52, colors: WELD_COLORS },
  { file: 'assets/adaptive-icon-monochrome.png', scale: 0.52, colors: WHITE_COLORS },
  { file: 'assets/splash.png', scale: 0.96, colors: WELD_COLORS },
  {
    file: 'dev/favicon.png',
    sizePx: 96,
    scale: 0.9,
    colors: WELD_COLORS,
    background: BACKGROUND,
    cornerRadius: 22,
  },
];

/** Each ripple is a disc with the next one cut out, so that the gaps are transparent. */
function drawRipple(center: number, index: number, color: string | undefined): string {
  const nextCenter = RIPPLE_CENTERS[index + 1];
  const cutout =
    nextCenter === undefined
      ? ''
      : `<circle cx="${nextCenter}" r="${RIPPLE_RADIUS + RIPPLE_GAP}"/>`;
  return `
    <mask id="ripple-${index}"><circle cx="${center}" r="${RIPPLE_RADIUS + 1}" fill="white"/>${cutout}</mask>
    <circle cx="${center}" r="${RIPPLE_RADIUS}" fill="${color}" mask="url(#ripple-${index})"/>`;
}

function drawIcon({ scale, colors, background = 'none', cornerRadius = 0 }: Icon): string {
  const ripples = RIPPLE_CENTERS.map((center, index) => drawRipple(center, index, colors[index]));
  return `
    <svg viewBox="-50 -50 100 100" style="position: fixed; inset: 0">
      <radialGradient id="pool" cx="0.56">
        <stop stop-color="#FFF6E0"/><stop offset="0.45" stop-color="#FFD08A"/><stop offset="1" stop-color="#FF9D3D"/>
      </radialGradient>
      <rect x="-50" y="-50" width="100" height="100" rx="${cornerRadius}" fill="${background}"/>
      <g transform="rotate(-35) scale(${scale})">${ripples.join('')}</g>
    </svg>`;
}

async function writeIcons(): Promise<void> {
  const browser = await launchChromium();
  try {
    const page = await browser.newPage();
    for (const icon of ICONS) {
      const { file, sizePx = 1024 } = icon;
      await page.setViewportSize({ width: sizePx, height: sizePx });
      await page.setContent(drawIcon(icon));
      await page.screenshot({ path: path.join(ROOT_DIRECTORY, file), omitBackground: true });
    }
  } finally {
    await browser.close();
  }
}

void writeIcons();
