import { getGreatCircleBearing } from 'geolib';
import { metersBetween, type Position } from '../places/geo';
import { formatCount } from '../text/format';

export interface Point {
  x: number;
  y: number;
}

export interface SiteMark {
  label: string;
  position: Position;
}

export interface SiteLayout {
  pin: Point | null;
  /** `spot` is the true place. `badge` is beside it, clear of all the others. */
  marks: { label: string; spot: Point; badge: Point }[];
  scaleBar: { length: number; label: string };
  metersPerUnit: number;
}

export const SITE_FRAME = { width: 260, height: 140, footer: 20, badgeRadius: 6.5 } as const;

const EDGE = 26;
/** Any closer, and the scatter of GPS would look like movement. */
const LEAST_METERS_PER_UNIT = 0.6;
const LONGEST_SCALE_BAR = 70;
const PIN_HEAD_HEIGHT = 11;
const FOOT_METERS = 0.3048;
const MILE_METERS = 1_609.344;

const SCALE_STEPS = [
  ...[100, 200, 500, 1_000, 2_000].map((feet) => ({ meters: feet * FOOT_METERS, label: `${formatCount(feet)} ft` })),
  ...[1, 10, 100, 1_000]
    .flatMap((power) => [power, 2 * power, 5 * power])
    .map((miles) => ({ meters: miles * MILE_METERS, label: `${formatCount(miles)} mi` })),
];

const gap = (a: Point, b: Point): number => Math.hypot(a.x - b.x, a.y - b.y);

/** North is up, and every distance from the origin is true, however far the stamp. */
function metersFromOrigin(origin: Position, position: Position): Point {
  const meters = metersBetween(origin, position);
  const bearing = (getGreatCircleBearing(origin, position) * Math.PI) / 180;
  return { x: meters * Math.sin(bearing), y: -meters * Math.cos(bearing) };
}

function freeSpotBeside(spot: Point, taken: Point[]): Point {
  const { width, height, footer, badgeRadius } = SITE_FRAME;
  const candidates = [20, 34, 48].flatMap((reach) =>
    Array.from({ length: 12 }, (_, step) => {
      const angle = Math.PI * (1 - step / 6);
      return { x: spot.x + reach * Math.cos(angle), y: spot.y + reach * Math.sin(angle) };
    }),
  );
  const isInFrame = ({ x, y }: Point): boolean => Math.min(x, y, width - x, height - footer - y) > badgeRadius + 1;
  const isClear = (point: Point): boolean => taken.every((other) => gap(point, other) > 2 * badgeRadius + 2);
  return candidates.find((point) => isInFrame(point) && isClear(point)) ?? spot;
}

/** Null when there is nothing to draw. */
export function layOutSite(pin: Position | null, marks: readonly SiteMark[]): SiteLayout | null {
  const positions = [...(pin ? [pin] : []), ...marks.map(({ position }) => position)];
  const [origin] = positions;
  if (!origin) return null;

  const offsets = positions.map((position) => metersFromOrigin(origin, position));
  const extent = (axis: keyof Point): { middle: number; size: number } => {
    const values = offsets.map((offset) => offset[axis]);
    const [low, high] = [Math.min(...values), Math.max(...values)];
    return { middle: (low + high) / 2, size: high - low };
  };
  const [across, down] = [extent('x'), extent('y')];
  const [width, height] = [SITE_FRAME.width, SITE_FRAME.height - SITE_FRAME.footer];
  const metersPerUnit = Math.max(
    LEAST_METERS_PER_UNIT,
    across.size / (width - 2 * EDGE),
    down.size / (height - 2 * EDGE),
  );
  const place = (position: Position): Point => {
    const { x, y } = metersFromOrigin(origin, position);
    return { x: width / 2 + (x - across.middle) / metersPerUnit, y: height / 2 + (y - down.middle) / metersPerUnit };
  };

  const pinPoint = pin && place(pin);
  const taken = positions.map(place);
  if (pinPoint) taken.push({ x: pinPoint.x, y: pinPoint.y - PIN_HEAD_HEIGHT });
  const step = SCALE_STEPS.reduce((longest, next) =>
    next.meters / metersPerUnit <= LONGEST_SCALE_BAR ? next : longest,
  );
  return {
    pin: pinPoint,
    marks: marks.map(({ label, position }) => {
      const spot = place(position);
      const badge = freeSpotBeside(spot, taken);
      taken.push(badge);
      return { label, spot, badge };
    }),
    scaleBar: { length: step.meters / metersPerUnit, label: step.label },
    metersPerUnit,
  };
}
