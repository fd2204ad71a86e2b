/** SVG markup, in painting order. */
export type Art = string | false | readonly Art[];
export type Spot = readonly [x: number, y: number];

export const markup = (art: Art): string =>
  typeof art === "object" ? art.map(markup).join("") : art || "";

export const times = <T>(count: number, make: (index: number) => T) =>
  Array.from({ length: Math.ceil(count) }, (_, index) => make(index));

export const rect = (x: number, y: number, w: number, h: number, fill: string, radius = 0) =>
  `<rect x="${x}" y="${y}" width="${w}" height="${h}" rx="${radius}" fill="${fill}"/>`;

export const oval = (x: number, y: number, rx: number, ry: number, fill: string) =>
  `<ellipse cx="${x}" cy="${y}" rx="${rx}" ry="${ry}" fill="${fill}"/>`;

export const dot = (x: number, y: number, radius: number, fill: string) =>
  oval(x, y, radius, radius, fill);

export const shape = (path: string, fill: string) =>
  `<path d="${path}" fill="${fill}" fill-rule="evenodd"/>`;

export const line = (path: string, colour: string, width: number) =>
  `<path d="${path}" fill="none" stroke="${colour}" stroke-width="${width}"
    stroke-linecap="round" stroke-linejoin="round"/>`;

export const through = (...spots: Spot[]) => `M${spots.join("L")}`;

export const ring = (x: number, y: number, radius: number, colour: string, width: number) =>
  line(`M${x - radius} ${y}a${radius} ${radius} 0 1 0 0-.1`, colour, width);

/** A box with a round top. */
export const arch = (x: number, y: number, w: number, h: number, fill: string) =>
  shape(`M${x} ${y + h}V${y + w / 2}a${w / 2} ${w / 2} 0 0 1 ${w} 0V${y + h}Z`, fill);

export const moved = (transform: string, ...art: Art[]) =>
  `<g transform="${transform}">${markup(art)}</g>`;

export const at = (x: number, y: number, scale: number, ...art: Art[]) =>
  moved(`translate(${x} ${y}) scale(${scale})`, art);

export const mirrored = (...art: Art[]) => moved("scale(-1 1)", art);

export const faint = (opacity: number, ...art: Art[]) =>
  `<g opacity="${opacity}">${markup(art)}</g>`;

let gradients = 0;

/** A box that runs through the colours from top to bottom. */
export function wash(x: number, y: number, w: number, h: number, colours: readonly string[]): Art {
  const id = `wash${gradients++}`;
  const stops = colours.map(
    (colour, index) => `<stop offset="${index / (colours.length - 1)}" stop-color="${colour}"/>`,
  );
  return [
    `<linearGradient id="${id}" x2="0" y2="1">${markup(stops)}</linearGradient>`,
    rect(x, y, w, h, `url(#${id})`),
  ];
}

export function halo(x: number, y: number, radius: number, colour: string, opacity: number): Art {
  const id = `halo${gradients++}`;
  const stops = times(
    6,
    (step) =>
      `<stop offset="${step / 5}" stop-color="${colour}" stop-opacity="${opacity * (1 - step / 5) ** 2}"/>`,
  );
  return [
    `<radialGradient id="${id}">${markup(stops)}</radialGradient>`,
    dot(x, y, radius, `url(#${id})`),
  ];
}
