import type {Link} from '../../domain/links';
import {openUrl} from './openUrl';

/**
 * Tries the app, then the web; false if both fail. `canOpenURL` is no use: its
 * answer depends on the system's version and on declarations.
 */
export async function openLink({app, web}: Link): Promise<boolean> {
  for (const url of app === null ? [web] : [app, web]) {
    try {
      await openUrl(url);
      return true;
    } catch {
      continue;
    }
  }
  return false;
}
