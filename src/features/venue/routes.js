import { PhotoViewerScreen } from './screens/PhotoViewerScreen';
import { VenueScreen } from './screens/VenueScreen';

export const venueRoutes = { Venue: VenueScreen, PhotoViewer: PhotoViewerScreen };
