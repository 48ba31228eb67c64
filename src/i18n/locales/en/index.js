export { default as auth } from './auth.json';
export { default as checkout } from './checkout.json';
export { default as common } from './common.json';
export { default as errors } from './errors.json';
export { default as search } from './search.json';
export { default as slots } from './slots.json';
export { default as venue } from './venue.json';
