import {MINUTE_MS} from './calendar';

export const MAX_CLOCK_SKEW_MS = 10 * MINUTE_MS;
export const MAX_ID_LENGTH = 128;
export const MAX_NOTE_LENGTH = 500;
export const MAX_SERVICE_CODE_LENGTH = 128;
export const MAX_ACCURACY_METERS = 10_000_000;
export const MAX_LOGIN_LENGTH = 254;
export const MAX_PASSWORD_LENGTH = 4096;
