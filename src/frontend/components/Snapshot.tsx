import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';

import type {SavedProject} from '../hooks/useFavourites';
import {defineMessages} from '../lib/defineMessages';
import {joinFacts} from '../lib/describe';
import {datasetLabel, districtLabel, phaseLabel} from '../lib/labels';
import {colors} from '../lib/theme';
import {PhaseBadge} from './PhaseBadge';
import {rowStyles} from './ProjectRow';
import {Text} from './Text';

const m = defineMessages({
  ended: {
    id: 'snapshot.ended',
    description: 'A favourite that has left its feed',
    defaultMessage: 'Ended / no longer listed',
  },
  madeUp: {
    id: 'snapshot.madeUp',
    description: 'A favourite saved from the sample data',
    defaultMessage: 'made up',
  },
});

/** What is still known of a favourite whose project is not in the data. */
export function Snapshot({
  favourite,
  ended,
}: Omit<SavedProject, 'project'>): ReactNode {
  const intl = useIntl();
  const {snapshotName, snapshotStage, snapshotDistrict, dataset, sample} =
    favourite;
  return (
    <>
      <Text variant="title">{snapshotName}</Text>
      <Text variant="quiet">
        {joinFacts(
          districtLabel(intl, snapshotDistrict),
          datasetLabel(intl, dataset),
          sample && intl.formatMessage(m.madeUp),
        )}
      </Text>
      <View style={rowStyles.facts}>
        {ended && (
          <Text variant="label" color={colors.warning} style={styles.ended}>
            {intl.formatMessage(m.ended)}
          </Text>
        )}
        <PhaseBadge
          phase={snapshotStage}
          label={phaseLabel(intl, snapshotStage)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  ended: {
    paddingHorizontal: 9,
    paddingVertical: 2,
    borderRadius: 12,
    overflow: 'hidden',
    backgroundColor: colors.warningPale,
  },
});
