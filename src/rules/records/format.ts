import { ZONE_DATA_VERSION } from '../time/zones';

/** Rises when records, saves or a device's summaries change shape. */
export const FORMAT = 5;

/** Stored data is upgraded when this has risen. It sorts as text. */
export const EDITION = `${String(FORMAT).padStart(3, '0')} ${ZONE_DATA_VERSION}`;
