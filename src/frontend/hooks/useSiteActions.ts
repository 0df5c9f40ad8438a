import {applicationId} from 'expo-application';
import {setStringAsync} from 'expo-clipboard';
import {useRef} from 'react';
import {useIntl} from 'react-intl';
import {Share} from 'react-native';

import {
  type Link,
  type Provider,
  siteLinks,
  type SiteLinks,
} from '../../domain/links';
import type {Project} from '../../domain/project';
import {common} from '../lib/commonMessages';
import {defineMessages} from '../lib/defineMessages';
import {describePhase} from '../lib/describe';
import {openLink} from '../lib/openLink';
import {showToast} from '../lib/toast';
import {useSyncState} from './useDatasets';

const m = defineMessages({
  failed: {
    id: 'site.failed',
    description: 'Neither the outside app nor a browser opened',
    defaultMessage: "Couldn't open the map app or a browser.",
  },
  copied: {
    id: 'site.copied',
    description: 'Confirms a copy to the clipboard',
    defaultMessage: 'Copied',
  },
  copyFailed: {
    id: 'site.copyFailed',
    description: 'The clipboard refused',
    defaultMessage: "Couldn't copy",
  },
  copy: {
    id: 'site.copy',
    description: "Copies the project's address",
    defaultMessage: 'Copy address',
  },
  madeUp: {
    id: 'site.madeUp',
    description: 'Heads a shared text about a sample project',
    defaultMessage: '[Made-up sample]',
  },
});

/** A second tap this soon after the first is the same tap. */
const DOUBLE_TAP_MS = 800;

export type SiteActions = {
  linksOf: (provider: Provider) => SiteLinks;
  open: (link: Link) => Promise<void>;
  /** Null when there is no address. */
  copyAddress: {label: string; onPress: () => void} | null;
  share: () => Promise<void>;
};

/** `onDone` runs before any toast, so a sheet can get out of its way. */
export function useSiteActions(
  project: Project,
  onDone?: () => void,
): SiteActions {
  const intl = useIntl();
  const {sample} = useSyncState();
  const lastTap = useRef(-Infinity);
  const address = project.searchAddress ?? project.address;
  // A browser has no application id, and never opens the forms that need one.
  const linksOf = (provider: Provider) =>
    siteLinks(project, provider, applicationId ?? '');

  function isDoubleTap(): boolean {
    if (Date.now() - lastTap.current < DOUBLE_TAP_MS) return true;
    lastTap.current = Date.now();
    return false;
  }

  async function copy(text: string) {
    const copied = await setStringAsync(text).catch(() => false);
    onDone?.();
    showToast(intl.formatMessage(copied ? m.copied : m.copyFailed));
  }

  const copyAddress = address
    ? {label: intl.formatMessage(m.copy), onPress: () => void copy(address)}
    : null;

  return {
    linksOf,
    copyAddress,
    open: async link => {
      if (isDoubleTap() || (await openLink(link))) return;
      onDone?.();
      showToast(intl.formatMessage(m.failed), copyAddress ?? undefined);
    },
    share: async () => {
      if (isDoubleTap()) return;
      const {position, search} = linksOf('naver');
      const message = [
        sample && intl.formatMessage(m.madeUp),
        project.name,
        describePhase(intl, project),
        address,
        position && search && intl.formatMessage(common.approximate),
        (position ?? search)?.web,
      ]
        .filter(Boolean)
        .join('\n');
      try {
        await Share.share({message});
      } catch (error) {
        // Desktop browsers have no share sheet. Closing one is no failure.
        if ((error as Error).name !== 'AbortError') await copy(message);
      }
    },
  };
}
