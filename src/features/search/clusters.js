import Supercluster from 'supercluster';

// About the width of a price pin, in points.
const CLUSTER_RADIUS = 68;
const TILE_SIZE = 256;
const WORLD_BOUNDS = [-180, -85, 180, 85];

/**
 * Groups the pins that would overlap on a map `mapWidth` points wide that spans `lngDelta` degrees.
 *
 * @returns {{lat: number, lng: number, pins: object[]}[]} A lone pin is a group of one.
 */
export function clusterPins(pins, lngDelta, mapWidth) {
  // Supercluster has only whole zoom levels, so the radius absorbs the fraction.
  const exactZoom = Math.max(0, Math.log2((360 * mapWidth) / (TILE_SIZE * lngDelta)));
  const zoom = Math.floor(exactZoom);
  const index = new Supercluster({
    minZoom: zoom,
    maxZoom: zoom,
    extent: TILE_SIZE,
    radius: CLUSTER_RADIUS / 2 ** (exactZoom - zoom),
  }).load(
    pins.map(pin => ({
      type: 'Feature',
      properties: { pin },
      geometry: { type: 'Point', coordinates: [pin.lng, pin.lat] },
    })),
  );

  return index.getClusters(WORLD_BOUNDS, zoom).map(feature => {
    const { cluster, cluster_id: clusterId } = feature.properties;
    const leaves = cluster ? index.getLeaves(clusterId, Infinity) : [feature];
    const [lng, lat] = feature.geometry.coordinates;
    return { lat, lng, pins: leaves.map(leaf => leaf.properties.pin) };
  });
}
