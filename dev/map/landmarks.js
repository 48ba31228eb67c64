// Approximate geography of São Paulo, where the seeded venues are.

export const RIVERS = [
  // Pinheiros
  [
    [-23.524, -46.75],
    [-23.545, -46.735],
    [-23.557, -46.714],
    [-23.572, -46.701],
    [-23.59, -46.693],
    [-23.612, -46.699],
    [-23.635, -46.722],
    [-23.66, -46.722],
    [-23.7, -46.68],
  ],
  // Tietê
  [
    [-23.51, -46.84],
    [-23.524, -46.75],
    [-23.507, -46.71],
    [-23.515, -46.67],
    [-23.519, -46.625],
    [-23.531, -46.585],
    [-23.515, -46.55],
    [-23.485, -46.5],
    [-23.475, -46.42],
  ],
].map(points => points.map(([lat, lng]) => ({ lat, lng })));

export const PARKS = [
  { lat: -23.5874, lng: -46.6576, radiusMeters: 800 },
  { lat: -23.5465, lng: -46.7225, radiusMeters: 520 },
  { lat: -23.5625, lng: -46.729, radiusMeters: 850 },
  { lat: -23.5305, lng: -46.67, radiusMeters: 260 },
  { lat: -23.574, lng: -46.629, radiusMeters: 240 },
  { lat: -23.588, lng: -46.6885, radiusMeters: 220 },
  { lat: -23.65, lng: -46.622, radiusMeters: 1500 },
  { lat: -23.495, lng: -46.52, radiusMeters: 1400 },
  { lat: -23.44, lng: -46.63, radiusMeters: 3200 },
];

/** In descending priority: a label that overlaps an earlier one is omitted. */
export const DISTRICTS = [
  ['Pinheiros', -23.567, -46.6925],
  ['Ibirapuera', -23.5874, -46.6576],
  ['Centro', -23.5475, -46.6361],
  ['Lapa', -23.5225, -46.704],
  ['Morumbi', -23.6, -46.72],
  ['Santana', -23.502, -46.625],
  ['Mooca', -23.56, -46.597],
  ['Santo Amaro', -23.652, -46.705],
  ['Perdizes', -23.537, -46.677],
  ['Butantã', -23.572, -46.722],
  ['Moema', -23.605, -46.664],
  ['Tatuapé', -23.54, -46.572],
  ['Ipiranga', -23.592, -46.607],
  ['Vila Madalena', -23.551, -46.692],
  ['Jardins', -23.569, -46.664],
  ['Itaim Bibi', -23.585, -46.678],
  ['Vila Mariana', -23.589, -46.635],
  ['Brooklin', -23.619, -46.687],
  ['Saúde', -23.618, -46.637],
].map(([name, lat, lng]) => ({ name, lat, lng }));
