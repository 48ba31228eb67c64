export const DEVICE_STATE_KEY = 'device';
export const TOKEN_KEY = 'token';
export const APP_STATE_KEY_PREFIX = 'app:';
