// Stated apart from the app's configuration, so that a change there is noticed.

export type Variant = {id: string; development: boolean};

export const OUTSIDE_MAPS = ['kakaomap', 'nmap'];

export const PHOTO_HOST = 'pmis.eseoul.go.kr';

export const ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'INTERNET',
  'POST_NOTIFICATIONS',
  // Keeps the background task scheduled after a restart.
  'RECEIVE_BOOT_COMPLETED',
].map(name => `android.permission.${name}`);
