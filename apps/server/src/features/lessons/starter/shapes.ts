/** What the starter lessons' pictures are drawn from. Each thing is centred on the origin and about 70 units tall. */

type Paint = 'paper' | 'soft' | 'solid' | 'blue' | 'stroke' | 'faint';

export const path = (d: string, paint: Paint = 'stroke'): string => `<path class="${paint}" d="${d}"/>`;

export const disc = (x: number, y: number, radius: number, paint: Paint = 'paper'): string =>
  `<circle class="${paint}" cx="${x}" cy="${y}" r="${radius}"/>`;

export const box = (x: number, y: number, width: number, height: number, paint: Paint = 'paper'): string =>
  `<rect class="${paint}" x="${x}" y="${y}" width="${width}" height="${height}" rx="4"/>`;

export const at = (x: number, y: number, thing: string, scale = 1): string =>
  `<g transform="translate(${x} ${y}) scale(${scale})" stroke-width="${2.5 / scale}">${thing}</g>`;

export const arrow = path('M-10 0h20m-7-7 7 7-7 7');
export const bowl =
  path('M-24-4a24 18 0 0 1 48 0') + path('M-32-4h64q0 22-20 28v5h-24v-5q-20-6-20-28', 'soft');
export const chair = path('M-20-14v54m0-24h28v24');
export const clock = disc(0, 0, 28) + path('M0-17V0l-10 12');
export const drop = path('M0-32C10-16 22-4 22 10a22 22 0 0 1-44 0C-22-4-10-16 0-32', 'soft');
export const heart = path('M0 28C-48-4-20-42 0-16 20-42 48-4 0 28', 'soft');
export const moon = path('M4-26A26 26 0 1 0 26 8 22 22 0 0 1 4-26', 'blue');
export const person = path('M-24 34a24 26 0 0 1 48 0z', 'soft') + disc(0, -8, 12);
export const sitter = chair + path('M-12-20v29h28v31h8M-12-14l12 12h18') + disc(-12, -30, 9);
export const stander = path('M0-20v28l-9 32m9-32 9 32M-16 6 0-15 16 6') + disc(0, -30, 9);
export const sun =
  disc(0, 0, 14) + path('M0-22v-7M0 22v7M22 0h7M-22 0h-7M16 16l5 5M-16 16l-5 5M16-16l5-5M-16-16l-5-5');
export const tick = disc(0, 0, 26, 'soft') + path('M-11 1l8 8 14-17');
export const tree = disc(0, -12, 24, 'soft') + path('M0 40V-10m0 12 10-9');
export const walker =
  path('M3-20-1 6l13 14 4 20h6M-1 6l-7 18-13 14M2-15l10 14 11 3M2-15l-14 8-4 12') + disc(5, -30, 9);

/** A mug that is filled to a share of its height. */
export const mug = (share: number): string =>
  path('M20-12h5a10 12 0 0 1 0 24h-5') +
  box(-20, -24, 40, 48) +
  box(-20, 24 - 40 * share, 40, 40 * share, 'soft');

const STYLE = `
svg { --ground: #E2EFE7; --ink: #14573D; --paper: #FFFFFF; --soft: #9FD3B7; --blue: #B5D3F0 }
@media (prefers-color-scheme: dark) {
  svg { --ground: #1C382A; --ink: #A9E4C5; --paper: #14251C; --soft: #2F7050; --blue: #2F587F }
}
g { stroke: var(--ink); fill: none; stroke-linecap: round; stroke-linejoin: round }
.ground { fill: var(--ground) } .paper { fill: var(--paper) } .soft { fill: var(--soft) } .blue { fill: var(--blue) }
.solid { fill: var(--ink); stroke: none } .faint { opacity: 0.5; stroke-dasharray: 1 7 }`;

export const framed = (parts: string[]): string =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="640" height="256" viewBox="0 0 320 128"><style>${STYLE}</style>` +
  `<rect class="ground" width="320" height="128"/>${at(0, 0, parts.join(''))}</svg>`;
