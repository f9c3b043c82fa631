import sharp from 'sharp';

import { colors, tones } from '../client/theme';

/** A calendar page with a ticket's notches and a tick, on a grid of 100. */
const MARK = `
  <mask id="cuts">
    <rect x="8" y="14" width="84" height="80" rx="17" fill="white" />
    <path d="M0 40h100" stroke="black" stroke-width="3.5" stroke-linecap="round" stroke-dasharray="5 8" stroke-dashoffset="4.5" />
    <circle cx="8" cy="40" r="7.5" />
    <circle cx="92" cy="40" r="7.5" />
    <path d="M33 67l12 12 23-24" fill="none" stroke="black" stroke-width="9" stroke-linecap="round" stroke-linejoin="round" />
    <path d="M32 8v14M68 8v14" stroke="black" stroke-width="15" stroke-linecap="round" />
    <path d="M32 8v14M68 8v14" stroke="white" stroke-width="8" stroke-linecap="round" />
  </mask>
  <rect width="100" height="100" fill="${colors.onAccent}" mask="url(#cuts)" />`;

interface Picture {
  pixels: number;
  /** The share of the width that the mark takes. */
  share: number;
  /** With this, the mark stands on the accent colour; without it, on nothing. */
  cornerRadius?: number;
}

const PICTURES: Record<string, Picture> = {
  icon: { pixels: 1024, share: 0.66, cornerRadius: 0 },
  // Android may cut away all but a circle of 61%. It is the splash screen's picture too.
  'adaptive-icon': { pixels: 1024, share: 0.44 },
  'notification-icon': { pixels: 96, share: 0.96 },
  favicon: { pixels: 96, share: 0.76, cornerRadius: 22 },
};

function svgOf({ pixels, share, cornerRadius }: Picture): string {
  const margin = (100 - 100 * share) / 2;
  const ground =
    cornerRadius === undefined
      ? ''
      : `<rect width="100" height="100" rx="${cornerRadius}" fill="${tones.blue.color}" />`;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="0 0 100 100">
    ${ground}<g transform="translate(${margin} ${margin}) scale(${share})">${MARK}</g></svg>`;
}

for (const [name, picture] of Object.entries(PICTURES)) {
  await sharp(Buffer.from(svgOf(picture)))
    .png({ compressionLevel: 9 })
    .toFile(`client/assets/${name}.png`);
}
