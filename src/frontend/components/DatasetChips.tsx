import {memo, type ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';

import {type Dataset, DATASETS} from '../../domain/dataset';
import {useServices} from '../contexts/ServicesContext';
import {useDatasets, useSyncState} from '../hooks/useDatasets';
import {defineMessages} from '../lib/defineMessages';
import {datasetLabel} from '../lib/labels';
import {colors} from '../lib/theme';
import {showToast} from '../lib/toast';
import {Chip} from './Chip';
import {ChipRow} from './ChipRow';
import {IconButton} from './IconButton';
import {Spinner} from './Loading';

const m = defineMessages({
  retry: {
    id: 'datasets.retry',
    description: "Read aloud for a chip's error icon",
    defaultMessage: '{dataset} failed to load. Retry',
  },
  failed: {
    id: 'datasets.failed',
    description: 'A retry failed too',
    defaultMessage: "Couldn't load {dataset}. Try again later.",
  },
});

type Props = {active: Dataset[]; overMap?: boolean};

export const DatasetChips = memo(function DatasetChips({
  active,
  overMap,
}: Props): ReactNode {
  const intl = useIntl();
  const {filter} = useServices();
  const results = useDatasets();
  const {offline} = useSyncState();

  return (
    <ChipRow>
      {DATASETS.map(dataset => {
        const {data, isError, isFetching, refetch} = results[dataset];
        const label = datasetLabel(intl, dataset);
        const on = active.includes(dataset);
        // Offline, the banner already speaks for every cached dataset.
        const failed = isError && !(offline && data);
        const retry = async () => {
          if ((await refetch()).isError)
            showToast(intl.formatMessage(m.failed, {dataset: label}));
        };
        return (
          <View key={dataset} style={styles.pair}>
            <Chip
              role="checkbox"
              aria-checked={on}
              label={label}
              tone={on ? 'solid' : 'plain'}
              overMap={overMap}
              onPress={() => filter.toggleDataset(dataset)}
            />
            {isFetching && (failed || !data) && <Spinner />}
            {failed && !isFetching && (
              <IconButton
                icon="alert-circle"
                color={colors.danger}
                label={intl.formatMessage(m.retry, {dataset: label})}
                onPress={retry}
                style={styles.error}
              />
            )}
          </View>
        );
      })}
    </ChipRow>
  );
});

const styles = StyleSheet.create({
  pair: {flexDirection: 'row', alignItems: 'center', gap: 2},
  error: {backgroundColor: colors.white},
});
