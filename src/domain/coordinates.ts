export type Axis = 'lat' | 'lng';

const NUMBER = String.raw`(\d+(?:[.,]\d*)?)`;
const COORDINATE = new RegExp(
  String.raw`^([-+NSEW])?\s*${NUMBER}\s*(?:[°º]\s*(?:${NUMBER}\s*['′’]\s*(?:${NUMBER}\s*["″”]?)?)?)?\s*([NSEW])?$`,
);
// In order of preference, so that a decimal comma is the last thing to be taken for a separator.
const PAIR_SEPARATORS = [/\s*;\s*/, /,\s+/, /\s+/, /(?<=[NS])\s+/i, /(?<=\.\d+°?[NS]?),/i];

/** Reads decimal degrees, or degrees, minutes and seconds. Null when empty, NaN when unreadable. */
export function readCoordinate(typed: string, axis: Axis): number | null {
  const text = typed.trim().toUpperCase().replace(/[−–]/, '-');
  if (text === '') return null;
  const [, sign, degrees, minutes = '0', seconds = '0', compass] = COORDINATE.exec(text) ?? [];
  const direction = sign ?? compass ?? '+';
  const isKnown = (axis === 'lat' ? '+-NS' : '+-EW').includes(direction);
  if (!degrees || !isKnown || (sign && compass)) return NaN;
  if (parseInt(minutes, 10) > 60 || parseInt(seconds, 10) > 60) return NaN;
  const value = [degrees, minutes, seconds].reduce(
    (sum, part, index) => sum + Number(part.replace(',', '.')) / 60 ** index,
    0,
  );
  return Number(value.toFixed(6)) * ('-SW'.includes(direction) ? -1 : 1) || 0;
}

/** Both halves of a pair such as `48.8584, 2.2945`, as map apps copy it. */
export function splitPair(typed: string): Record<Axis, string> | undefined {
  const text = typed.replace(/[()]/g, '').trim();
  for (const separator of PAIR_SEPARATORS) {
    const [lat = '', lng = '', ...rest] = text.split(separator);
    const values = [readCoordinate(lat, 'lat'), readCoordinate(lng, 'lng')];
    if (rest.length === 0 && values.every(Number.isFinite)) return { lat, lng };
  }
  return undefined;
}

/** 48.8584° N, 2.2945° E */
export function coordinatesInWords(lat: number, lng: number): string {
  return `${Math.abs(lat)}° ${lat < 0 ? 'S' : 'N'}, ${Math.abs(lng)}° ${lng < 0 ? 'W' : 'E'}`;
}
