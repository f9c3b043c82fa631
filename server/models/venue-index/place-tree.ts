import {
  type Bounds,
  centreOf,
  distanceToAreaM,
  isInside,
  type Position,
} from '@venue-booking/core';

const LEAF_SIZE = 64;

/** Places closer together than about ten metres share a leaf, however many they are. */
const SMALLEST_CELL_DEGREES = 0.0001;

const WORLD: Bounds = { west: -180, south: -90, east: 180, north: 90 };

export interface Visitor {
  /** Whether an area, this far from the origin, could hold anything wanted. */
  enters(area: Bounds, awayM: number): boolean;
  visit(slot: number): void;
}

/** A quadtree of numbered slots. */
export class PlaceTree {
  readonly #centre: Position;
  /** The part of the cell that has held places. */
  #used: Bounds | undefined;
  #slots: number[] = [];
  #quarters: PlaceTree[] | undefined;

  constructor(
    private readonly positionOf: (slot: number) => Position,
    private readonly cell: Bounds = WORLD,
  ) {
    this.#centre = centreOf(cell);
  }

  /** True where the used part grew, so that those of the cells around it may have to. */
  add(slot: number, position = this.positionOf(slot)): boolean {
    const quarter = this.#quarterAt(position);
    if (quarter)
      return quarter.add(slot, position) && this.#stretchTo(position);

    this.#slots.push(slot);
    const { south, north } = this.cell;
    if (this.#slots.length > LEAF_SIZE && north - south > SMALLEST_CELL_DEGREES)
      this.#split();
    return this.#stretchTo(position);
  }

  /** The slot must still be at the position where it was added. */
  remove(slot: number): void {
    const quarter = this.#quarterAt(this.positionOf(slot));
    if (quarter) quarter.remove(slot);
    else this.#slots.splice(this.#slots.indexOf(slot), 1);
  }

  /** Goes through the nearer cells first, so that the visitor can soon refuse the rest. */
  walk(origin: Position, visitor: Visitor): void {
    for (const slot of this.#slots) visitor.visit(slot);
    if (!this.#quarters) return;

    const byDistance = [];
    for (const quarter of this.#quarters) {
      const area = quarter.#used;
      if (area)
        byDistance.push({
          quarter,
          area,
          awayM: distanceToAreaM(origin, area),
        });
    }
    byDistance.sort((a, b) => a.awayM - b.awayM);
    for (const { quarter, area, awayM } of byDistance)
      if (visitor.enters(area, awayM)) quarter.walk(origin, visitor);
  }

  #stretchTo(position: Position): boolean {
    if (this.#used && isInside(position, this.#used)) return false;
    const { lat, lng } = position;
    const {
      west = lng,
      south = lat,
      east = lng,
      north = lat,
    } = this.#used ?? {};
    this.#used = {
      west: Math.min(west, lng),
      south: Math.min(south, lat),
      east: Math.max(east, lng),
      north: Math.max(north, lat),
    };
    return true;
  }

  #quarterAt({ lat, lng }: Position): PlaceTree | undefined {
    const centre = this.#centre;
    return this.#quarters?.[
      (lat < centre.lat ? 0 : 2) + (lng < centre.lng ? 0 : 1)
    ];
  }

  #split(): void {
    const { west, south, east, north } = this.cell;
    const { lat, lng } = this.#centre;
    this.#quarters = [
      { west, south, east: lng, north: lat },
      { west: lng, south, east, north: lat },
      { west, south: lat, east: lng, north },
      { west: lng, south: lat, east, north },
    ].map((cell) => new PlaceTree(this.positionOf, cell));
    for (const slot of this.#slots.splice(0)) this.add(slot);
  }
}
