import { i18n } from '../i18n';

/** Icon names by sport, in the order in which the sports are offered. */
export const SPORT_ICONS = {
  society: 'soccer',
  beach_tennis: 'tennis',
  padel: 'racquetball',
  futsal: 'soccer-field',
  tennis: 'tennis-ball-outline',
  footvolley: 'beach',
  volleyball: 'volleyball',
  beach_volleyball: 'volleyball',
  football: 'soccer',
  basketball: 'basketball',
  pickleball: 'table-tennis',
  handball: 'handball',
  squash: 'racquetball',
  peteca: 'badminton',
};

export const SPORTS = Object.keys(SPORT_ICONS);

export const SURFACES = [
  'synthetic_grass',
  'natural_grass',
  'sand',
  'clay',
  'hard_court',
  'wood',
  'concrete',
  'rubber',
];

/** `Society, Futevôlei` */
export function formatSports(sports) {
  return sports.map(sport => i18n.t(`sports.${sport}`)).join(', ');
}

/** A surface outside `SURFACES` is the owner's own text. */
export function formatSurface(surface) {
  return SURFACES.includes(surface) ? i18n.t(`surfaces.${surface}`) : surface;
}
