import { VenueScreen } from './screens/VenueScreen';

export const venueRoutes = { Venue: VenueScreen };
