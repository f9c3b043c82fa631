import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import QRCode from 'qrcode';

import { test as journey } from './journey';

const SIDE = 480;
const MODULE = 8;

/** A one-frame video of a QR code on white, which Chromium plays in a loop. */
function videoOf(text) {
  const { modules } = QRCode.create(text);
  const margin = (SIDE - modules.size * MODULE) / 2;
  const moduleAt = (pixel) => Math.floor((pixel - margin) / MODULE);
  const inside = (index) => index >= 0 && index < modules.size;

  const brightness = Buffer.alloc(SIDE * SIDE).map((_, pixel) => {
    const [row, column] = [Math.floor(pixel / SIDE), pixel % SIDE].map(
      moduleAt,
    );
    return inside(row) && inside(column) && modules.get(row, column) ? 16 : 235;
  });
  const noColour = Buffer.alloc((SIDE * SIDE) / 2, 128);
  const header = `YUV4MPEG2 W${SIDE} H${SIDE} F5:1 Ip A1:1 C420jpeg\nFRAME\n`;
  return Buffer.concat([Buffer.from(header), brightness, noColour]);
}

/** Journeys in a browser whose camera sees whichever ticket it is shown. */
export const test = journey.extend({
  cameraFile: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, use) => {
      const folder = mkdtempSync(join(tmpdir(), 'venue-booking-camera-'));
      await use(join(folder, 'view.y4m'));
      rmSync(folder, { recursive: true });
    },
    { scope: 'worker' },
  ],

  launchOptions: [
    async ({ launchOptions, cameraFile }, use) =>
      use({
        ...launchOptions,
        args: [
          ...launchOptions.args,
          '--use-fake-device-for-media-stream',
          '--use-fake-ui-for-media-stream',
          `--use-file-for-fake-video-capture=${cameraFile}`,
        ],
      }),
    { scope: 'worker' },
  ],

  /** Holds a booking's ticket before the camera. Call it before the scanner opens. */
  async holdUp({ cameraFile }, use) {
    await use(({ id, ticketCode }) =>
      writeFileSync(cameraFile, videoOf(`bk:${id}:${ticketCode}`)),
    );
  },
});
