import type {ReactNode} from 'react';
import {type MessageDescriptor, useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';

import {isWork, type Project} from '../../../domain/project';
import {Text} from '../../components/Text';
import {common} from '../../lib/commonMessages';
import {defineMessages} from '../../lib/defineMessages';
import {describeDataDate} from '../../lib/describe';
import {colors, GUTTER} from '../../lib/theme';
import {Fact} from './Fact';

const m = defineMessages({
  date: {
    id: 'footer.date',
    description: 'A field of Detail: the date of the dataset',
    defaultMessage: 'Last data date',
  },
  position: {
    id: 'footer.position',
    description: 'A field of Detail: how good the pin is',
    defaultMessage: 'Position',
  },
  lot: {
    id: 'footer.lot',
    description: 'An exact zone',
    defaultMessage: 'On the lot in its address',
  },
  given: {
    id: 'footer.given',
    description: 'An exact work',
    defaultMessage: 'As the source gives it',
  },
  nearby: {
    id: 'footer.nearby',
    description: 'An estimated position',
    defaultMessage: 'Approximate: estimated from neighbouring lots',
  },
  dong: {
    id: 'footer.dong',
    description: 'A zone placed only by its dong or ri',
    defaultMessage: 'Approximate: the centre of its dong or ri',
  },
  wide: {
    id: 'footer.wide',
    description: 'A work with no single known site',
    defaultMessage:
      'Approximate: no single site is known, and the pin may be an office',
  },
  representative: {
    id: 'footer.representative',
    description: "Under a zone's position",
    defaultMessage:
      "The pin is a representative point, not the zone's boundary.",
  },
});

function accuracyOf(project: Project): MessageDescriptor {
  const work = isWork(project);
  switch (project.precision) {
    case 'exact':
      return work ? m.given : m.lot;
    case 'nearby':
      return m.nearby;
    case 'area':
      return work ? m.wide : m.dong;
    case null:
      return common.noLocation;
  }
}

export function Footer({project}: {project: Project}): ReactNode {
  const intl = useIntl();
  const pinnedZone = !isWork(project) && project.precision !== null;
  return (
    <View style={styles.footer}>
      <Fact label={m.date} value={describeDataDate(intl, project)} />
      <Fact
        label={m.position}
        value={intl.formatMessage(accuracyOf(project))}
        note={pinnedZone ? intl.formatMessage(m.representative) : null}
      />
      <Text variant="quiet" style={styles.disclaimer}>
        {intl.formatMessage(common.disclaimer)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {padding: GUTTER, gap: 10, backgroundColor: colors.surface},
  disclaimer: {marginTop: 6},
});
