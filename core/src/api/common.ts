/** An instant in ISO 8601, in UTC. */
export type IsoInstant = string;

export interface IsoSpan {
  start: IsoInstant;
  end: IsoInstant;
}

export interface Items<Item> {
  items: Item[];
}

export interface Page<Item> extends Items<Item> {
  nextCursor: string | null;
}

/** `GET /config`: the operator's settings that the app needs. */
export interface AppConfig {
  publicUrl: string | null;
  mapTileUrl: string | null;
  mapTileCredit: string | null;
  mapTileCreditUrl: string | null;
}
