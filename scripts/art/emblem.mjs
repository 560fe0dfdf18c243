// The app's emblem as SVG: a bevelled gold d20 whose front face is a window on a candle flame.
export const NIGHT = '#0a192f';

const polar = (radius, degrees) => {
  const angle = (degrees * Math.PI) / 180;
  return [radius * Math.sin(angle), -radius * Math.cos(angle)];
};
const points = (corners) => corners.map(([x, y]) => `${x.toFixed(1)},${y.toFixed(1)}`).join(' ');

// An icosahedron seen face-on: a hexagon of six corners round a triangle of three.
const RADIUS = 400;
const rim = [0, 60, 120, 180, 240, 300].map((degrees) => polar(RADIUS, degrees));
const front = [0, 120, 240].map((degrees) => polar(RADIUS * 0.72, degrees));

/** The nine side faces, lit from the top left: corners, then the lit and the shaded colour. */
const FACETS = [
  [[rim[5], rim[0], front[0]], '#fff6d8', '#fbdf9c'],
  [[rim[0], rim[1], front[0]], '#fbdf9c', '#f0c56e'],
  [[front[0], rim[1], front[1]], '#f0c56e', '#d39638'],
  [[rim[1], rim[2], front[1]], '#c98930', '#9c6119'],
  [[rim[2], rim[3], front[1]], '#a2661c', '#7d4a10'],
  [[front[1], rim[3], front[2]], '#e2ab4d', '#b57523'],
  [[rim[3], rim[4], front[2]], '#c98930', '#a2661c'],
  [[rim[4], rim[5], front[2]], '#f6d385', '#dba244'],
  [[front[2], rim[5], front[0]], '#ffedb8', '#eebd60'],
];

const gradient = (id, from, to, x2 = 1) =>
  `<linearGradient id="${id}" x2="${x2}" y2="1"><stop stop-color="${from}"/><stop offset="1" stop-color="${to}"/></linearGradient>`;
const glow = (id, colour, opacity) =>
  `<radialGradient id="${id}"><stop stop-color="${colour}" stop-opacity="${opacity}"/><stop offset="1" stop-color="${colour}" stop-opacity="0"/></radialGradient>`;

const facet = ([corners, lit, shaded], at) => `
  ${gradient(`face${at}`, lit, shaded)}
  <clipPath id="edge${at}"><polygon points="${points(corners)}"/></clipPath>
  <polygon points="${points(corners)}" fill="url(#face${at})"/>
  <g clip-path="url(#edge${at})" fill="none" stroke-width="16">
    <polygon points="${points(corners)}" stroke="#7d4a10" opacity=".4" transform="translate(-6 -7)"/>
    <polygon points="${points(corners)}" stroke="#fffbea" opacity=".6" transform="translate(6 7)"/>
  </g>`;

const outline = (corners, colour, width, extra = 'fill="none"') =>
  `<polygon points="${points(corners)}" stroke="${colour}" stroke-width="${width}" stroke-linejoin="round" ${extra}/>`;

const FLAME =
  'M4-178C-6-128-84-72-84 6C-84 60-46 92 0 92S84 60 84 8C84-26 68-50 56-68C52-50 44-42 36-38C48-92 30-142 4-178Z';
const CORE = 'M-2-62C-12-30-42-6-42 34C-42 62-22 78 0 78S42 62 42 34C42-2 12-24-2-62Z';

const die = `
  ${gradient('rim', '#ffedb8', '#9c6119')}${gradient('flame', '#ffc94d', '#f4611f', 0)}
  ${gradient('core', '#fffdf2', '#ffe08a', 0)}${glow('candle', '#ff9800', 0.6)}
  ${outline(rim, '#2a1500', 76, 'transform="translate(0 20)"')}
  ${outline(rim, '#2a1500', 76)}${outline(rim, 'url(#rim)', 54)}
  ${FACETS.map(facet).join('')}
  ${FACETS.map(([corners]) => outline(corners, '#4a2806', 11)).join('')}
  <clipPath id="window"><polygon points="${points(front)}"/></clipPath>
  <polygon points="${points(front)}" fill="${NIGHT}"/>
  <g clip-path="url(#window)">
    <circle r="215" fill="url(#candle)"/>
    <rect x="-52" y="106" width="104" height="60" rx="14" fill="#f4e7d1"/>
    <path d="${FLAME}" fill="url(#flame)"/><path d="${CORE}" fill="url(#core)"/>
    <path d="M0 108V62" stroke="#2a1500" stroke-width="12" stroke-linecap="round"/>
  </g>
  ${outline(front, '#2a1500', 16)}`;

/** A 1024-unit square. At `scale` 1 the die reaches 458 units from the centre. */
export function emblem({ scale, backdrop }) {
  const ground = `<rect x="-512" y="-512" width="1024" height="1024" fill="${NIGHT}"/>
    ${glow('halo', '#3b74ad', 1)}<circle r="680" fill="url(#halo)"/>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-512 -512 1024 1024">
    ${backdrop ? ground : ''}<g transform="scale(${scale}) translate(0 -10)">${die}</g></svg>`;
}
