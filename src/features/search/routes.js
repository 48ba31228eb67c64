import { FiltersScreen } from './screens/FiltersScreen';
import { PlaceSearchScreen } from './screens/PlaceSearchScreen';

export const searchRoutes = { PlaceSearch: PlaceSearchScreen, SearchFilters: FiltersScreen };
