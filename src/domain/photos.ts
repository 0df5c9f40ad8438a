/** Made-up photos live in the data package, whose address a sync can't know. */
export const SAMPLE_PHOTO_ORIGIN = 'https://sample.invalid';

export function resolvePhotoUrl(url: string, backendUrl: string): string {
  return url.startsWith(`${SAMPLE_PHOTO_ORIGIN}/`)
    ? backendUrl + url.slice(SAMPLE_PHOTO_ORIGIN.length)
    : url;
}
