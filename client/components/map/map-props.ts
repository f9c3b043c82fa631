import type { Bounds, Position } from '@venue-booking/core';

import type { IconName } from '../icon';

export interface Pin extends Position {
  id: string;
  label: string;
  icon: IconName;
  selected: boolean;
  /** How many places it stands for. Above one, the number takes the icon's place. */
  count: number;
}

/** What the phone's map and the web's both take. Either fills its parent. */
export interface MapProps {
  /** The area to show. A new object moves the map there. */
  frame: Bounds;
  /** A new object slides the map there, as a hand would, keeping its zoom. */
  centre?: Position;
  pins: readonly Pin[];
  /** The device's position, drawn as a dot. */
  here?: Position;
  onPinPress?(id: string): void;
  /** Given, pins can be dragged. */
  onPinDrop?(position: Position): void;
  onPress?(position: Position): void;
  /** The map has come to rest, after being moved by hand or to a new `frame`. */
  onSettle?(visible: Bounds, byHand: boolean): void;
}
