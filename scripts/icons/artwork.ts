/** Side of the square SVG view box, whose origin is its centre. */
const VIEW_BOX_SIZE = 1024;

const MOON_CENTER = '-104 92';
const SUN_CENTER = '-28 -16';
const RAY_ANGLES_DEGREES = [-70, -35, 0, 35, 70];

/** The left and right halves of one disc of radius 208. The left half is cut to a crescent. */
const MOON_PATH = 'M0 -208A208 208 0 0 0 0 208A290 290 0 0 1 0 -208Z';
const SUN_PATH = 'M0 -208A208 208 0 0 1 0 208Z';

export interface Artwork {
  markColor: string;
  /** At 1, the mark fits in a circle whose diameter is 74% of the image's side. */
  markScale: number;
  /** Without a tile the background is transparent. `cornerRatio` is the radius over the side. */
  tile?: { color: string; cornerRatio: number };
}

function drawRay(angleDegrees: number): string {
  return `<path d="M290 0h44" transform="rotate(${angleDegrees})" stroke-width="52"/>`;
}

/** The mark: a disc split into a moon half and a vertically offset sun half. */
function drawMark(color: string, scale: number): string {
  return `
    <g transform="scale(${scale})" fill="${color}" stroke="${color}" stroke-width="32"
      stroke-linecap="round" stroke-linejoin="round">
      <path d="${MOON_PATH}" transform="translate(${MOON_CENTER})"/>
      <g transform="translate(${SUN_CENTER})">
        <path d="${SUN_PATH}"/>
        ${RAY_ANGLES_DEGREES.map(drawRay).join('')}
      </g>
    </g>`;
}

export function drawArtwork({ markColor, markScale, tile }: Artwork): string {
  const origin = -VIEW_BOX_SIZE / 2;
  const bounds = `x="${origin}" y="${origin}" width="${VIEW_BOX_SIZE}" height="${VIEW_BOX_SIZE}"`;

  return `
    <svg xmlns="http://www.w3.org/2000/svg" viewBox="${origin} ${origin} ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}">
      ${tile ? `<rect ${bounds} rx="${tile.cornerRatio * VIEW_BOX_SIZE}" fill="${tile.color}"/>` : ''}
      ${drawMark(markColor, markScale)}
    </svg>`;
}
