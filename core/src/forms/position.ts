import type { Position } from '../geo';
import { toAsciiDigits } from '../text/digits';

export type PositionProblem =
  | 'required'
  | 'invalid_position'
  | 'ambiguous_position'
  | 'link_without_position';

/** Longer than any maps link. */
const LONGEST_INPUT = 2000;

const LINK = /^geo:|https?:\/\/|\.[a-z]{2,}\//i;
const DEGREES = String.raw`(-?\d{1,3}\.\d+)`;

/** The marked place comes before the centre of the view, which is only near it. */
const PLACES_IN_LINKS = [
  `!3d${DEGREES}!4d${DEGREES}(?!.*!3d)`,
  `[?&]mlat=${DEGREES}&mlon=${DEGREES}`,
  `[?&](?:q|query|coordinate|destination|daddr)=(?:loc:)?${DEGREES}, *${DEGREES}`,
  `/(?:place|search)/${DEGREES}, *${DEGREES}`,
  `(?:^geo:|@|[?&](?:ll|center)=|[?&]to=ll\\.)${DEGREES}, *${DEGREES}`,
  `#map=[\\d.]+/${DEGREES}/${DEGREES}`,
].map((source) => new RegExp(source, 'i'));

const NUMBER = String.raw`\d{1,3}(?:\.\d+)?`;
/** Sign, degrees, minutes and seconds. */
const ANGLE = `([-+]?)(${NUMBER})(?: ?°(?: ?(${NUMBER}) ?'(?: ?(${NUMBER}) ?")?)?)?`;
const PAIR = new RegExp(`^${ANGLE}(?: ?[,;] ?| )${ANGLE}$`);

/** Arabic compass words, and the marks that keyboards put in place of the plain ones. */
const SPELLINGS: [RegExp, string][] = [
  [/\p{Cf}|\p{M}|[()[\]]/gu, ''],
  [/شمالا?/g, 'N'],
  [/جنوبا?/g, 'S'],
  [/شرقا?/g, 'E'],
  [/غربا?/g, 'W'],
  [/٫/g, '.'],
  [/،/g, ','],
  [/[−–]/g, '-'],
  [/[º˚]/g, '°'],
  [/[′’‘]/g, "'"],
  [/[″”“]|''/g, '"'],
];

function onEarth(lat: number, lng: number): Position | PositionProblem {
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180
    ? { lat, lng }
    : 'invalid_position';
}

function positionInLink(link: string): Position | PositionProblem {
  const plain = link.replace(/%2C/gi, ',').replace(/%20|\+/g, ' ');
  for (const pattern of PLACES_IN_LINKS) {
    const match = pattern.exec(plain);
    if (match) return onEarth(Number(match[1]), Number(match[2]));
  }
  return 'link_without_position';
}

function angleOf([sign, degrees, minutes, seconds]: (string | undefined)[]) {
  const parts = [degrees, minutes, seconds].map((part) => Number(part ?? 0));
  if (parts.slice(1).some((part) => part >= 60)) return NaN;
  const size = parts.reduce((sum, part, place) => sum + part / 60 ** place, 0);
  return sign === '-' ? -size : size;
}

function positionInFigures(text: string): Position | PositionProblem {
  const compass = text.match(/[NSEW]/g)?.join('') ?? '';
  const commasAreDecimal = !text.includes('.') && /\d,\d+\D+\d.*,\d/.test(text);
  const figures = (
    commasAreDecimal ? text.replace(/(\d+),(\d+)/g, '$1.$2') : text
  )
    .replace(/[NSEW\s]+/g, ' ')
    .trim();

  // "24,71" may be one number or two.
  if (/^-?\d+(,\d+){1,2}$/.test(figures)) return 'ambiguous_position';
  const match = PAIR.exec(figures);
  if (!match || !/^([NS][EW]|[EW][NS])?$/.test(compass))
    return 'invalid_position';

  const angles = [match.slice(1, 5), match.slice(5, 9)].map(angleOf);
  const [lat = NaN, lng = NaN] = /^[EW]/.test(compass)
    ? angles.reverse()
    : angles;
  return onEarth(
    compass.includes('S') ? -Math.abs(lat) : lat,
    compass.includes('W') ? -Math.abs(lng) : lng,
  );
}

/** Reads what a maps app copies: a link, or a latitude and longitude in decimals or in degrees and minutes. */
export function parsePosition(typed: string): Position | PositionProblem {
  if (typed.length > LONGEST_INPUT) return 'invalid_position';
  const text = SPELLINGS.reduce(
    (spelled, [variant, plain]) => spelled.replace(variant, plain),
    toAsciiDigits(typed),
  ).trim();
  if (!text) return 'required';
  return LINK.test(text)
    ? positionInLink(text)
    : positionInFigures(text.toUpperCase());
}

/** Six decimals tell places apart to about ten centimetres. */
export function formatPosition({ lat, lng }: Position): string {
  return `${lat.toFixed(6)}, ${lng.toFixed(6)}`;
}
