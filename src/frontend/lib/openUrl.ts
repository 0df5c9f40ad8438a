import {openURL} from 'expo-linking';

/** Rejects when no installed app takes the address. */
export async function openUrl(url: string): Promise<void> {
  await openURL(url);
}
