import type {IntlShape} from 'react-intl';

import {findDistrict, SEOUL} from '../../../domain/districts';
import {countNewWorks} from '../../../domain/newWorks';
import type {Cache, LoadedDataset} from '../data/cache';
import {defineMessages} from '../defineMessages';
import {districtLabel} from '../labels';
import type {SubscriptionStore} from '../stores/subscription';
import {askPermission, onTap, raise} from './notifications';
import type {PushGateway} from './PushGateway';

const m = defineMessages({
  channel: {
    id: 'alerts.channel',
    description: "The notification channel's name in Android's settings",
    defaultMessage: 'New construction works',
  },
  summary: {
    id: 'alerts.summary',
    description: 'A notification about one district',
    defaultMessage:
      '{count, plural, one {# new construction work} other {# new construction works}} in {district}',
  },
});

export type LocalGateway = PushGateway & {
  /** Compares a download of the works with those seen before it. */
  announce: (works: LoadedDataset) => Promise<void>;
};

type Parts = {
  subscription: SubscriptionStore;
  cache: Cache;
  getIntl: () => IntlShape;
};

function isSeoulDistrict(name: unknown): name is string {
  return typeof name === 'string' && findDistrict(name)?.sido === SEOUL;
}

/** Alerts with no server: the phone itself notices new works after a sync. */
export function createLocalGateway({
  subscription,
  cache,
  getIntl,
}: Parts): LocalGateway {
  return {
    requestPermission: () => askPermission(getIntl().formatMessage(m.channel)),
    getToken: async () => subscription.state.getState().pushToken,
    subscribe: async districts => {
      if (districts.length === 0 || !districts.every(isSeoulDistrict)) {
        throw new Error("Alerts need 1 to 25 of Seoul's districts");
      }
      subscription.change({enabled: true, districts: [...new Set(districts)]});
    },
    unsubscribe: async () => subscription.change({enabled: false}),
    onReceive: handler =>
      onTap(district => {
        if (isSeoulDistrict(district)) handler(district);
      }),

    announce: async ({projects, sample}) => {
      const stored = cache.read('seenWorks');
      const seen = stored?.sample === sample ? new Set(stored.ids) : null;
      // Ids stay seen, so a work that leaves and returns is not new again.
      const ids = [
        ...new Set([...(seen ?? []), ...projects.map(({id}) => id)]),
      ];
      const remembered = cache.write('seenWorks', {sample, ids});

      const {enabled, districts} = subscription.state.getState();
      if (!seen || !remembered || !enabled) return;

      const intl = getIntl();
      const summaries = [...countNewWorks(projects, seen, districts)].map(
        ([district, count]) =>
          raise(
            intl.formatMessage(m.summary, {
              count,
              district: districtLabel(intl, district),
            }),
            district,
          ),
      );
      // A notification that fails must not fail the download.
      await Promise.allSettled(summaries);
    },
  };
}
