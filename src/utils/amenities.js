/** Icon names by amenity, in the order in which the amenities are offered. */
export const AMENITY_ICONS = {
  parking: 'parking',
  locker_room: 'hanger',
  shower: 'shower-head',
  barbecue: 'grill-outline',
  bar: 'glass-mug-variant',
  lighting: 'lightbulb-on-outline',
  covered: 'home-roof',
  equipment_rental: 'tennis',
  wifi: 'wifi',
  wheelchair_access: 'wheelchair-accessibility',
};
