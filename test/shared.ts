import {existsSync} from 'node:fs';
import {fileURLToPath} from 'node:url';

/** Real data lives beside the checkout; the repository holds none of it. */
const SHARED = fileURLToPath(new URL('../../shared', import.meta.url));

export const OPEN_DATA = `${SHARED}/open-data`;
export const SAMPLES = `${SHARED}/samples`;

export const hasShared = existsSync(OPEN_DATA);

export const NO_SHARED = 'Skipped: this needs the real data in ../shared';
