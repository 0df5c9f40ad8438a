import {type ReactNode, useState} from 'react';
import {useIntl} from 'react-intl';

import {Spinner} from '../../components/Loading';
import {Row} from '../../components/Row';
import {useRefresh, useSyncState} from '../../hooks/useDatasets';
import {defineMessages} from '../../lib/defineMessages';
import {formatClock, formatDay} from '../../lib/describe';
import {showToast} from '../../lib/toast';

const m = defineMessages({
  title: {
    id: 'refresh.title',
    description: 'Checks the backend for new data',
    defaultMessage: 'Refresh data',
  },
  last: {
    id: 'refresh.last',
    description: 'When the data was last checked, in Korean time',
    defaultMessage: 'Last sync: {date}, {time}',
  },
  never: {
    id: 'refresh.never',
    description: 'No sync has succeeded',
    defaultMessage: 'Not synced yet',
  },
  done: {
    id: 'refresh.done',
    description: 'A refresh succeeded',
    defaultMessage: 'Data is up to date',
  },
  failed: {
    id: 'refresh.failed',
    description: 'A refresh failed, wholly or in part',
    defaultMessage:
      "Couldn't refresh everything. Check your connection and try again.",
  },
});

export function RefreshRow(): ReactNode {
  const intl = useIntl();
  const {syncedAt} = useSyncState();
  const refresh = useRefresh();
  const [busy, setBusy] = useState(false);

  async function run() {
    setBusy(true);
    showToast(intl.formatMessage((await refresh()) ? m.done : m.failed));
    setBusy(false);
  }

  return (
    <Row
      icon="refresh"
      title={intl.formatMessage(m.title)}
      detail={
        syncedAt === null
          ? intl.formatMessage(m.never)
          : intl.formatMessage(m.last, {
              date: formatDay(intl, syncedAt),
              time: formatClock(intl, syncedAt),
            })
      }
      trailing={busy && <Spinner />}
      disabled={busy}
      onPress={run}
    />
  );
}
