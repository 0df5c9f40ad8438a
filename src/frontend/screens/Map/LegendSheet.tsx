import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';

import {isStage, type Phase, PHASES} from '../../../domain/stage';
import {PhaseMark} from '../../components/PhaseMark';
import {Sheet} from '../../components/Sheet';
import {Text} from '../../components/Text';
import {common} from '../../lib/commonMessages';
import {defineMessages} from '../../lib/defineMessages';
import {phaseLabel} from '../../lib/labels';
import {type Group, GROUP_COLORS, GROUPS} from '../../lib/map/groups';
import {colors, GUTTER} from '../../lib/theme';

const m = defineMessages({
  title: {
    id: 'legend.title',
    description: 'The legend sheet and its button',
    defaultMessage: 'Legend',
  },
  positions: {
    id: 'legend.positions',
    description: 'Heads the notes on accuracy',
    defaultMessage: 'Positions',
  },
  hollow: {
    id: 'legend.hollow',
    description: 'Explains hollow markers',
    defaultMessage:
      'Hollow: approximate. In a grey haze, only the general area is known.',
  },
  clusters: {
    id: 'legend.clusters',
    description: "Heads the colours of a cluster's ring",
    defaultMessage: "A cluster's ring",
  },
});

const groups = defineMessages<Group>({
  early: {
    id: 'legend.early',
    description: 'A colour of the ring',
    defaultMessage: 'Before association',
  },
  approved: {
    id: 'legend.approved',
    description: 'A colour of the ring',
    defaultMessage: 'Association to approval',
  },
  building: {
    id: 'legend.building',
    description: 'A colour of the ring',
    defaultMessage: 'Disposal to construction',
  },
  works: {
    id: 'legend.works',
    description: 'A colour of the ring',
    defaultMessage: 'Construction works',
  },
  other: {
    id: 'legend.other',
    description: 'A colour of the ring',
    defaultMessage: 'Finished or unknown',
  },
});

export const legendTitle = m.title;

type Entry = {mark: ReactNode; label: string};

function Entries({title, entries}: {title: string; entries: Entry[]}) {
  return (
    <View style={styles.block}>
      <Text
        variant="label"
        role="heading"
        color={colors.muted}
        style={styles.title}>
        {title}
      </Text>
      {entries.map(({mark, label}) => (
        <View
          key={label}
          style={[styles.entry, entries.length === 1 && styles.title]}>
          {mark}
          <Text variant="quiet" color={colors.ink} style={styles.label}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

export function LegendSheet({onClose}: {onClose: () => void}): ReactNode {
  const intl = useIntl();
  const entryOf = (phase: Phase) => ({
    mark: <PhaseMark phase={phase} size={18} />,
    label: phaseLabel(intl, phase),
  });
  const ringOf = (group: Group) => ({
    label: intl.formatMessage(groups[group]),
    mark: (
      <Svg width={18} height={18} aria-hidden>
        <Circle
          cx={9}
          cy={9}
          r={7}
          fill="none"
          stroke={GROUP_COLORS[group]}
          strokeWidth={3}
        />
      </Svg>
    ),
  });

  return (
    <Sheet title={intl.formatMessage(m.title)} onClose={onClose}>
      <Entries
        title={intl.formatMessage(common.zones)}
        entries={PHASES.filter(isStage).map(entryOf)}
      />
      <Entries
        title={intl.formatMessage(common.works)}
        entries={PHASES.filter(phase => !isStage(phase)).map(entryOf)}
      />
      <Entries
        title={intl.formatMessage(m.positions)}
        entries={[
          {
            mark: <PhaseMark phase="project_approval" size={18} hollow />,
            label: intl.formatMessage(m.hollow),
          },
        ]}
      />
      <Entries
        title={intl.formatMessage(m.clusters)}
        entries={GROUPS.map(ringOf)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  block: {
    paddingHorizontal: GUTTER,
    paddingBottom: 16,
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: 8,
  },
  title: {width: '100%'},
  entry: {
    width: '50%',
    paddingRight: 8,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  label: {flex: 1},
});
