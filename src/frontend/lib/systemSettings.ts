import {openSettings} from 'expo-linking';

/** Null where the app can't open the system's settings. */
export const openSystemSettings: (() => void) | null = () =>
  void openSettings();
