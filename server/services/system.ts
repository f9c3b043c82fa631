import type { AppConfig } from '@venue-booking/core';

import { readCounter } from '../models/counters';
import type { Context } from './context';

export async function checkHealth({ db }: Context): Promise<{ status: 'ok' }> {
  await readCounter(db, 'venues');
  return { status: 'ok' };
}

export function appConfig({ runtime: { settings } }: Context): AppConfig {
  return {
    publicUrl: settings.PUBLIC_URL ?? null,
    mapTileUrl: settings.MAP_TILE_URL ?? null,
    mapTileCredit: settings.MAP_TILE_CREDIT ?? null,
    mapTileCreditUrl: settings.MAP_TILE_CREDIT_URL ?? null,
  };
}
