import {type ReactNode, useState} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';

import type {Project} from '../../../domain/project';
import {scheduleOf} from '../../../domain/schedule';
import {Section} from '../../components/Section';
import {defineMessages} from '../../lib/defineMessages';
import {describePeriod, describeDataDate} from '../../lib/describe';
import {districtLabel} from '../../lib/labels';
import {colors, phaseColors} from '../../lib/theme';
import {Fact, facts} from './Fact';

const m = defineMessages({
  authority: {
    id: 'work.authority',
    description: 'A field of Detail',
    defaultMessage: 'Ordering authority',
  },
  contractor: {
    id: 'work.contractor',
    description: 'A field of Detail',
    defaultMessage: 'Contractor',
  },
  period: {
    id: 'work.period',
    description: 'A field of Detail',
    defaultMessage: 'Period',
  },
  progress: {
    id: 'work.progress',
    description: 'A field of Detail',
    defaultMessage: 'Progress',
  },
  office: {
    id: 'work.office',
    description: "A caution under a work's address",
    defaultMessage: "May be the contractor's office",
  },
  starts: {
    id: 'work.starts',
    description: 'Under the period',
    defaultMessage:
      '{days, plural, one {planned to start in # day} other {planned to start in # days}}',
  },
  ends: {
    id: 'work.ends',
    description: 'Under the period',
    defaultMessage:
      '{days, plural, =0 {planned to end today} one {# day left} other {# days left}}',
  },
  end_passed: {
    id: 'work.endPassed',
    description: 'Under the period; old data does not prove a delay',
    defaultMessage: 'planned end passed; status as of {date}',
  },
});

export function WorkFacts({project}: {project: Project}): ReactNode {
  const intl = useIntl();
  const [now] = useState(Date.now);
  const {progressPct, address} = project;
  const schedule = scheduleOf(project, now);

  return (
    <Section>
      <Fact
        label={m.progress}
        value={
          progressPct === null ? null : `${intl.formatNumber(progressPct)}%`
        }
      />
      {progressPct !== null && (
        <View
          role="progressbar"
          aria-label={intl.formatMessage(m.progress)}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={Math.round(progressPct)}
          style={styles.track}>
          <View style={[styles.bar, {width: `${progressPct}%`}]} />
        </View>
      )}
      <Fact
        label={m.period}
        value={describePeriod(project)}
        note={
          schedule &&
          intl.formatMessage(m[schedule.state], {
            ...schedule,
            date: describeDataDate(intl, project),
          })
        }
      />
      <Fact label={m.authority} value={project.orderingAuthority} />
      <Fact label={m.contractor} value={project.contractor} />
      <Fact label={facts.type} value={project.typeText ?? project.type} />
      <Fact
        label={facts.district}
        value={districtLabel(intl, project.district)}
      />
      <Fact
        label={facts.address}
        value={address}
        note={address && intl.formatMessage(m.office)}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 10,
    borderRadius: 5,
    overflow: 'hidden',
    backgroundColor: colors.hairline,
  },
  bar: {height: '100%', backgroundColor: phaseColors.in_progress},
});
