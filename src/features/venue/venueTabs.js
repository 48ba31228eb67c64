import { AboutPanel } from './components/AboutPanel';
import { ClassesPanel } from './components/ClassesPanel';

export const TIMES_TAB = 'times';

/**
 * The tabs of Venue detail. `Panel` receives `venue`. The times tab has none, because the screen
 * also places its controls and its footer.
 */
export const VENUE_TABS = [
  { name: TIMES_TAB, titleKey: 'venue:tabs.times' },
  { name: 'classes', titleKey: 'classes:title', Panel: ClassesPanel },
  { name: 'about', titleKey: 'venue:tabs.about', Panel: AboutPanel },
];
