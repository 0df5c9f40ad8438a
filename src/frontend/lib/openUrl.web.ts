import {isWebUrl} from '../../domain/links';

/** Opens a new tab. Like a phone without the app, it rejects other schemes. */
export async function openUrl(url: string): Promise<void> {
  if (!isWebUrl(url)) throw new Error('A browser opens only web addresses');
  window.open(url, '_blank', 'noopener,noreferrer');
}
