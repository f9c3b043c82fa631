import {
  type Bounds,
  centreOf,
  distanceM,
  type Position,
} from '@venue-booking/core';

const LEAF_SIZE = 32;

/** Places closer together than about ten metres share a leaf, however many they are. */
const SMALLEST_CELL_DEGREES = 0.0001;

const WORLD: Bounds = { west: -180, south: -90, east: 180, north: 90 };

export interface Visitor {
  /** Whether a cell could hold anything wanted, given the least and the most that its places can be from the origin. */
  enters(cell: Bounds, nearestM: number, farthestM: number): boolean;
  visit(slot: number): void;
}

/** A quadtree of numbered slots. */
export class PlaceTree {
  readonly #centre: Position;
  /** No place in this cell is farther from its centre. */
  #radiusM = 0;
  #slots: number[] = [];
  #quarters: PlaceTree[] | undefined;

  constructor(
    private readonly positionOf: (slot: number) => Position,
    private readonly cell: Bounds = WORLD,
  ) {
    this.#centre = centreOf(cell);
  }

  add(slot: number, position = this.positionOf(slot)): void {
    this.#radiusM = Math.max(this.#radiusM, distanceM(this.#centre, position));
    const quarter = this.#quarterAt(position);
    if (quarter) return quarter.add(slot, position);

    this.#slots.push(slot);
    const { south, north } = this.cell;
    if (this.#slots.length > LEAF_SIZE && north - south > SMALLEST_CELL_DEGREES)
      this.#split();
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

    const byDistance = this.#quarters
      .map((quarter) => ({
        quarter,
        awayM: distanceM(origin, quarter.#centre),
      }))
      .sort((a, b) => a.awayM - b.awayM);
    for (const { quarter, awayM } of byDistance) {
      const radiusM = quarter.#radiusM;
      if (visitor.enters(quarter.cell, awayM - radiusM, awayM + radiusM))
        quarter.walk(origin, visitor);
    }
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
