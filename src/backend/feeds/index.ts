import type {Feed} from './feed';
import {gyeonggiRenewal} from './gyeonggiRenewal';
import {seoulConstruction} from './seoulConstruction';
import {seoulRenewal} from './seoulRenewal';

export const FEEDS: Feed[] = [seoulRenewal, gyeonggiRenewal, seoulConstruction];
