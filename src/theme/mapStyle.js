/** Builds a Google Maps JSON style that hides business icons, which compete with venue pins. */
function createMapStyle({ land, park, water, road, highway, label }) {
  return [
    { elementType: 'geometry', stylers: [{ color: land }] },
    { elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
    { elementType: 'labels.text.fill', stylers: [{ color: label }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: land }] },
    { featureType: 'poi.business', stylers: [{ visibility: 'off' }] },
    { featureType: 'poi.park', elementType: 'geometry', stylers: [{ color: park }] },
    { featureType: 'road', elementType: 'geometry', stylers: [{ color: road }] },
    { featureType: 'road.highway', elementType: 'geometry', stylers: [{ color: highway }] },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: water }] },
  ];
}

export const lightMapStyle = createMapStyle({
  land: '#EEF0F3',
  park: '#D3EBD6',
  water: '#C5DDF4',
  road: '#FFFFFF',
  highway: '#FFEFB8',
  label: '#5A606A',
});

export const darkMapStyle = createMapStyle({
  land: '#161618',
  park: '#15281C',
  water: '#12233F',
  road: '#2A2A2F',
  highway: '#3D3820',
  label: '#A5ABB5',
});
