export { useLiveChanges, useLiveVenue } from './LiveContext';
export { LiveProvider } from './LiveProvider';
