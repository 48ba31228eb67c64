import { createControlClient } from './controlClient.mjs';
import { serverUrls } from './serverUrls';

export const control = createControlClient(serverUrls.controlUrl);
