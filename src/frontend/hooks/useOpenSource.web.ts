import {openUrl} from '../lib/openUrl';

/** The providers' pages may refuse a frame, so a browser uses a new tab. */
export function useOpenSource(): (url: string) => void {
  return openUrl;
}
