import { escapeHtml } from '../escape';

/** The room between the gutters of a 320-point screen, so that no picture is shown below its drawn size. */
export const WIDTH = 280;
export const FONT_SIZE = 12;

export interface Point {
  x: number;
  y: number;
}
export interface Box extends Point {
  width: number;
  height: number;
}
type Attributes = Record<string, string | number>;

const rounded = (value: number) => Math.round(value * 10) / 10;

export function element(name: string, attributes: Attributes, content = ''): string {
  const pairs = Object.entries(attributes).map(
    ([key, value]) => ` ${key}="${typeof value === 'number' ? rounded(value) : escapeHtml(value)}"`,
  );
  return `<${name}${pairs.join('')}>${content}</${name}>`;
}

export const polyline = (points: Point[], kind: string) =>
  element('polyline', {
    class: kind,
    points: points.map(({ x, y }) => `${rounded(x)},${rounded(y)}`).join(' '),
  });

/** Text whose middle is level with the point. */
export const text = (content: string | number, { x, y }: Point, anchor = 'middle', kind = 'value') =>
  element('text', { class: kind, x, y, dy: '.35em', 'text-anchor': anchor }, escapeHtml(String(content)));

/** A slightly generous estimate, since pictures are laid out without a browser. */
export function textWidth(content: string | number, fontSize = FONT_SIZE): number {
  const ems = [...String(content)].map((mark) => {
    if (/[ .,:iljI]/.test(mark)) return 0.33;
    return /[mwMW%]/.test(mark) ? 0.95 : /[A-Z]/.test(mark) ? 0.74 : 0.66;
  });
  return sum(ems) * fontSize;
}

export const widest = (contents: (string | number)[]) => Math.max(...contents.map((each) => textWidth(each)));

export const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);

/** The angle runs anticlockwise from the right, in radians. */
export const polar = (centre: Point, radius: number, angle: number): Point => ({
  x: centre.x + radius * Math.cos(angle),
  y: centre.y - radius * Math.sin(angle),
});

export function arcPoints(centre: Point, radius: number, from: number, sweep: number): Point[] {
  const steps = Math.max(1, Math.ceil(Math.abs(sweep) / (Math.PI / 60)));
  return Array.from({ length: steps + 1 }, (_, step) => polar(centre, radius, from + (sweep * step) / steps));
}

/** The stylesheet sizes the picture from `--width`, in step with the reader's text size. */
export const svg = ({ x, y, width, height }: Box, description: string, content: string) =>
  element(
    'svg',
    {
      class: 'drawing',
      viewBox: [x, y, width, height].map(rounded).join(' '),
      style: `--width:${rounded(width)}`,
      'font-size': FONT_SIZE,
      role: 'img',
      'aria-label': description,
    },
    content,
  );
