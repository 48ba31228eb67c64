import { DISTRICTS, PARKS, RIVERS } from './landmarks';
import { convertScreenToWorld, convertWorldToScreen, projectCoordinates } from './projection';

const LIGHT_COLORS = {
  land: '#ECEEE9',
  street: '#FAFBF9',
  avenue: '#FFFFFF',
  park: '#CDE8C8',
  water: '#B9DCF5',
  label: '#5A606A',
};
const DARK_COLORS = {
  land: '#1B1C20',
  street: '#27282D',
  avenue: '#33343A',
  park: '#18291E',
  water: '#12283A',
  label: '#A5ABB5',
};

// The length of the parallel through São Paulo.
const WORLD_WIDTH_METERS = 36_730_000;
const MIN_CELL_METERS = 900;
const MIN_CELL_PIXELS = 130;
const STREETS_PER_CELL = 7;

/** Returns a number from 0 to 1 that depends only on the arguments. */
function getNoise(column, row, seed) {
  const value = Math.sin(column * 127.1 + row * 311.7 + seed * 74.7) * 43758.5453;
  return value - Math.floor(value);
}

function tracePolyline(context, points) {
  context.beginPath();
  points.forEach(({ x, y }) => context.lineTo(x, y));
}

function traceCurve(context, points) {
  context.beginPath();
  points.slice(0, -1).forEach((point, index) => {
    const next = points[index + 1];
    const midpoint = [(point.x + next.x) / 2, (point.y + next.y) / 2];
    if (index === 0) {
      context.moveTo(...midpoint);
    } else {
      context.quadraticCurveTo(point.x, point.y, ...midpoint);
    }
  });
}

function drawStreetGrid({ context, colors }, { corners, cellPixels, angle }) {
  context.save();
  tracePolyline(context, corners);
  context.clip();
  context.translate(corners[0].x, corners[0].y);
  context.rotate(angle);
  context.beginPath();
  const extent = cellPixels * 2.5;
  for (let offset = -extent; offset < extent; offset += cellPixels / STREETS_PER_CELL) {
    context.moveTo(offset, -extent);
    context.lineTo(offset, extent);
    context.moveTo(-extent, offset * 1.4);
    context.lineTo(extent, offset * 1.4);
  }
  context.strokeStyle = colors.street;
  context.lineWidth = cellPixels / 85;
  context.stroke();
  context.restore();
}

/** Divides the world into irregular cells, each with its own street grid, bounded by avenues. */
function drawStreets(scene) {
  const { context, colors, camera, viewport } = scene;
  const cellSize =
    2 **
    Math.ceil(
      Math.log2(Math.max(MIN_CELL_METERS / WORLD_WIDTH_METERS, MIN_CELL_PIXELS / camera.scale)),
    );
  const cellPixels = cellSize * camera.scale;
  const getCorner = (column, row) =>
    convertWorldToScreen(
      {
        x: (column + getNoise(column, row, 1) * 0.6) * cellSize,
        y: (row + getNoise(column, row, 2) * 0.6) * cellSize,
      },
      camera,
      viewport,
    );
  const start = convertScreenToWorld({ x: 0, y: 0 }, camera, viewport);
  const end = convertScreenToWorld({ x: viewport.width, y: viewport.height }, camera, viewport);

  const cells = [];
  for (let column = Math.floor(start.x / cellSize) - 1; column <= end.x / cellSize; column++) {
    for (let row = Math.floor(start.y / cellSize) - 1; row <= end.y / cellSize; row++) {
      const corners = [
        getCorner(column, row),
        getCorner(column + 1, row),
        getCorner(column + 1, row + 1),
        getCorner(column, row + 1),
      ];
      cells.push({ corners, cellPixels, angle: getNoise(column, row, 3) * Math.PI });
    }
  }

  cells.forEach(cell => drawStreetGrid(scene, cell));
  context.strokeStyle = colors.avenue;
  context.lineWidth = cellPixels / 32;
  cells.forEach(({ corners }) => {
    tracePolyline(context, corners);
    context.stroke();
  });
}

function drawParks({ context, colors, getScreenPoint, pixelsPerMeter }) {
  const vertexCount = 8;
  context.fillStyle = colors.park;
  PARKS.forEach((park, parkIndex) => {
    const center = getScreenPoint(park);
    const outline = Array.from({ length: vertexCount }, (_, index) => {
      const angle = (index / vertexCount) * 2 * Math.PI;
      const radius = park.radiusMeters * pixelsPerMeter * (0.8 + getNoise(parkIndex, index, 4) / 2);
      return { x: center.x + radius * Math.cos(angle), y: center.y + radius * Math.sin(angle) };
    });
    traceCurve(context, [...outline, outline[0], outline[1]]);
    context.fill();
  });
}

function drawRivers({ context, colors, getScreenPoint, pixelsPerMeter }) {
  context.strokeStyle = colors.water;
  context.lineWidth = Math.max(3, 200 * pixelsPerMeter);
  RIVERS.forEach(river => {
    traceCurve(context, river.map(getScreenPoint));
    context.stroke();
  });
}

function drawLabels({ context, colors, getScreenPoint }) {
  context.font = '12px Outfit-SemiBold';
  context.letterSpacing = '1.5px';
  context.textAlign = 'center';
  context.fillStyle = colors.label;
  const labelPoints = [];
  DISTRICTS.forEach(district => {
    const { x, y } = getScreenPoint(district);
    if (labelPoints.every(point => Math.abs(point.x - x) > 130 || Math.abs(point.y - y) > 60)) {
      context.fillText(district.name.toUpperCase(), x, y);
      labelPoints.push({ x, y });
    }
  });
}

export function drawMap(canvas, { camera, viewport, isDark }) {
  canvas.width = viewport.width * window.devicePixelRatio;
  canvas.height = viewport.height * window.devicePixelRatio;
  const context = canvas.getContext('2d');
  const scene = {
    context,
    camera,
    viewport,
    colors: isDark ? DARK_COLORS : LIGHT_COLORS,
    pixelsPerMeter: camera.scale / WORLD_WIDTH_METERS,
    getScreenPoint: coordinates =>
      convertWorldToScreen(projectCoordinates(coordinates), camera, viewport),
  };
  context.scale(window.devicePixelRatio, window.devicePixelRatio);
  context.lineCap = 'round';
  context.lineJoin = 'round';
  context.fillStyle = scene.colors.land;
  context.fillRect(0, 0, viewport.width, viewport.height);
  drawStreets(scene);
  drawParks(scene);
  drawRivers(scene);
  drawLabels(scene);
}
