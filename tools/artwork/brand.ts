const PRIMARY = '#BE2020';
/** A lighter primary, which keeps a contrast of 3:1 on the light and the dark background. */
const PRIMARY_ON_ANY_BACKGROUND = '#D2322C';
const WHITE = '#FFFFFF';
const COIN_FACE = '#FFD84D';
const COIN_RIM = '#F0BB29';
const COIN_TEXT = '#7A4B00';

const COIN_LETTERS =
  'M452 246V372M506 286L454 332M474 316L510 372M548 372V288M548 324Q552 288 588 290';
const POT_BODY = 'M250 548H774V716Q774 842 648 842H376Q250 842 250 716Z';
const POT_HANDLES =
  'M256 600H190Q166 600 166 624V636Q166 660 190 660H256M768 600H834Q858 600 858 624V636Q858 660 834 660H768';
const POT_HIGHLIGHT = 'M318 616V706Q318 774 386 774';
const STEAM = 'M276 404Q246 368 276 332T276 260M748 404Q718 368 748 332T748 260';

interface MarkColors {
  pot: string;
  potHighlight: string;
  coinRim: string;
  coinFace: string;
  coinText: string;
}

/** Draws the pot and the coin in a 1024 × 1024 box, scaled about its centre. */
function drawMark(colors: MarkColors, scale: number): string {
  return `<g transform="translate(512 512) scale(${scale}) translate(-512 -496)" fill="none" stroke-linecap="round" stroke-linejoin="round">
    <circle cx="512" cy="308" r="158" fill="${colors.coinRim}"/>
    <circle cx="512" cy="308" r="132" fill="${colors.coinFace}"/>
    <path d="${COIN_LETTERS}" transform="translate(-4 -2)" stroke="${colors.coinText}" stroke-width="28"/>
    <path d="${STEAM}" stroke="${colors.pot}" stroke-width="30"/>
    <rect x="214" y="462" width="596" height="64" rx="32" fill="${colors.pot}"/>
    <path d="${POT_HANDLES}" stroke="${colors.pot}" stroke-width="32"/>
    <path d="${POT_BODY}" fill="${colors.pot}"/>
    <path d="${POT_HIGHLIGHT}" stroke="${colors.potHighlight}" stroke-width="28"/>
  </g>`;
}

function drawColoredMark(pot: string, potHighlight: string, scale: number): string {
  const coinColors = { coinRim: COIN_RIM, coinFace: COIN_FACE, coinText: COIN_TEXT };
  return drawMark({ pot, potHighlight, ...coinColors }, scale);
}

function drawRedMark(scale: number): string {
  return drawColoredMark(PRIMARY_ON_ANY_BACKGROUND, '#FF9A90', scale);
}

/** Draws the mark about the origin in scene units, for the plates of the fallback dish images. */
export function drawPlateEmblem(): string {
  return `<g transform="scale(0.115) translate(-512 -512)">${drawRedMark(1)}</g>`;
}

/** Android uses only the alpha channel of these icons, so details are cut out with a mask. */
function drawSilhouette(scale: number): string {
  const mask = drawMark(
    { pot: WHITE, potHighlight: '#000', coinRim: WHITE, coinFace: WHITE, coinText: '#000' },
    scale,
  );
  return `<mask id="mark">${mask}</mask><rect width="1024" height="1024" fill="${WHITE}" mask="url(#mark)"/>`;
}

export interface BrandImage {
  name: string;
  svg: string;
  /** The App Store rejects an icon with an alpha channel. */
  isOpaque: boolean;
}

function createBrandImage(
  name: string,
  sizePx: number,
  body: string,
  isOpaque = false,
): BrandImage {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}" viewBox="0 0 1024 1024">${body}</svg>`;
  return { name, svg, isOpaque };
}

/** Keeps the mark inside the circle of 66/108 that every Android launcher mask shows. */
const ADAPTIVE_ICON_SCALE = 0.68;

export function drawBrandImages(): BrandImage[] {
  const background = `<rect width="1024" height="1024" fill="${PRIMARY}"/>`;
  const drawLightMark = (scale: number): string => drawColoredMark(WHITE, '#FFDAD6', scale);
  return [
    createBrandImage('icon', 1024, background + drawLightMark(1), true),
    createBrandImage('adaptive-icon', 1024, drawLightMark(ADAPTIVE_ICON_SCALE)),
    createBrandImage('adaptive-icon-monochrome', 1024, drawSilhouette(ADAPTIVE_ICON_SCALE)),
    createBrandImage('splash', 1024, drawRedMark(1.1)),
    createBrandImage('logo', 384, drawRedMark(1.4)),
    createBrandImage('notification-icon', 96, drawSilhouette(1.3)),
  ];
}
