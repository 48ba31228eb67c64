import { CourtEditorScreen } from './screens/CourtEditorScreen';
import { VenueChecklistScreen } from './screens/VenueChecklistScreen';
import { VenueCourtsScreen } from './screens/VenueCourtsScreen';
import { VenueEditorScreen } from './screens/VenueEditorScreen';
import { VenuePhotosScreen } from './screens/VenuePhotosScreen';

export const ownerVenueRoutes = {
  VenueEditor: VenueEditorScreen,
  VenueChecklist: VenueChecklistScreen,
  VenuePhotos: VenuePhotosScreen,
  VenueCourts: VenueCourtsScreen,
  CourtEditor: CourtEditorScreen,
};
