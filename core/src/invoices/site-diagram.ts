import { element, type Attributes, type Markup } from '../documents/markup';
import { PAPER_COLORS } from '../documents/paper';
import type { Position } from '../places/geo';
import { layOutSite, SITE_FRAME, type Point, type SiteLayout, type SiteMark } from './site-layout';

const { width, height, footer, badgeRadius } = SITE_FRAME;
const { green, ink, muted, rule, tint, white } = PAPER_COLORS;
const BASELINE = height - 7;

const short = (value: number): number => Math.round(value * 10) / 10;
const pair = ({ x, y }: Point): string => `${short(x)} ${short(y)}`;

const stroke = (path: string, color: string, thickness: number): Markup =>
  element('path', { d: path, fill: 'none', stroke: color, 'stroke-width': thickness });
const disc = ({ x, y }: Point, radius: number, fill: string): Markup =>
  element('circle', { cx: short(x), cy: short(y), r: radius, fill });
const words = ({ x, y }: Point, text: string, attributes: Attributes = {}): Markup =>
  element('text', { x: short(x), y: short(y), 'font-size': 7.5, fill: muted, ...attributes }, text);

/** Squares as long as the scale bar. */
function grid(spacing: number): Markup {
  const steps = (length: number): number[] =>
    Array.from({ length: Math.floor(length / spacing) }, (_, index) => short((index + 1) * spacing));
  const lines = [
    ...steps(width).map((x) => `M${x} 0V${height - footer}`),
    ...steps(height - footer).map((y) => `M0 ${y}H${width}`),
  ];
  return stroke(lines.join(''), white, 0.8);
}

function pinShape(tip: Point): Markup[] {
  return [
    element('path', { d: `M${pair(tip)}l-4.6 -8a5.5 5.5 0 1 1 9.2 0z`, fill: green }),
    disc({ x: tip.x, y: tip.y - 11 }, 2, white),
  ];
}

function legend({ length, label }: SiteLayout['scaleBar']): Markup[] {
  return [
    stroke(`M8 ${BASELINE - 5}v4h${short(length)}v-4`, ink, 1),
    words({ x: length + 13, y: BASELINE }, label),
    words({ x: width - 17, y: BASELINE }, 'North', { 'text-anchor': 'end' }),
    element('path', { d: `M${width - 11} ${BASELINE - 9}l3.5 10l-3.5 -2.5l-3.5 2.5z`, fill: ink }),
  ];
}

/** The pin and the stamps to scale, as SVG that needs no network. Null when there is nothing to draw. */
export function siteDiagram(pin: Position | null, marks: readonly SiteMark[]): Markup | null {
  const layout = layOutSite(pin, marks);
  if (!layout) return null;
  return element(
    'svg',
    {
      xmlns: 'http://www.w3.org/2000/svg',
      viewBox: `0 0 ${width} ${height}`,
      width,
      height,
      role: 'img',
      'aria-label': 'Where each stamp was made, to scale',
    },
    element('rect', { width, height: height - footer, fill: tint }),
    grid(layout.scaleBar.length),
    layout.marks.map(({ spot, badge }) => stroke(`M${pair(spot)}L${pair(badge)}`, muted, 0.6)),
    layout.pin && pinShape(layout.pin),
    layout.marks.map(({ label, spot, badge }) => [
      disc(spot, 1.8, ink),
      disc(badge, badgeRadius, ink),
      words({ x: badge.x, y: badge.y + 2.7 }, label, { fill: white, 'font-weight': 'bold', 'text-anchor': 'middle' }),
    ]),
    legend(layout.scaleBar),
    stroke(`M0.3 0.3H${width - 0.3}V${height - 0.3}H0.3z`, rule, 0.6),
  );
}
