import { mixed, object, string } from 'yup';

const LAST_ADDRESS_PART = /\s*(?:,|\/| - )\s*((?:(?! - )[^,/])+?)\s*$/;
const POSTAL_CODE_OR_COUNTRY = /^((cep:? *)?\d\d\.?\d{3}-\d{3}|cep:? *\d{8}|brasil|brazil)$/;

export const venueSchema = object({
  name: string().trim().required('ownerVenues:venueEditor.nameRequired'),
  address: string().trim().required('ownerVenues:venueEditor.addressRequired'),
  place: mixed().required('ownerVenues:venueEditor.placeRequired'),
});

/** The form's values for `venue`, or for a new one. `pin` starts at the centre of a chosen `place`. */
export function toVenueValues(venue) {
  const { name = '', address = '', amenities = [], district, city, state, lat, lng } = venue ?? {};
  return {
    name,
    address,
    place: venue ? { district, city, state } : null,
    pin: venue ? { lat, lng } : null,
    amenities,
    allowsDeposit: venue?.allowsDeposit ?? true,
    allowsMonthly: venue?.allowsMonthly ?? true,
  };
}

/** Drops the parts of `place`, the postal code and the country that end a pasted address. */
export function extractStreet(address, place) {
  const placeNames = [place.district, place.city, place.state].map(foldText);
  const match = LAST_ADDRESS_PART.exec(address);
  const lastPart = match && foldText(match[1]);
  if (match && (placeNames.includes(lastPart) || POSTAL_CODE_OR_COUNTRY.test(lastPart))) {
    return extractStreet(address.slice(0, match.index), place);
  }
  return address;
}

function foldText(text) {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** @returns {import('../../../api/generated/schema').components['schemas']['VenueInput']} */
export function toVenueInput({ address, place, pin, ...values }, confirmsPin) {
  return { ...values, ...place, ...pin, address: extractStreet(address, place), confirmsPin };
}

/** `Pinheiros, São Paulo - SP` */
export function formatPlace({ district, city, state }) {
  return `${[district, city].filter(Boolean).join(', ')} - ${state}`;
}
