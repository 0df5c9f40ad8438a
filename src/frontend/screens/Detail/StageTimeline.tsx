import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Line} from 'react-native-svg';

import type {Project} from '../../../domain/project';
import {
  monthsInStage,
  timelineOf,
  type TimelineStep,
} from '../../../domain/timeline';
import {Section} from '../../components/Section';
import {Text} from '../../components/Text';
import {defineMessages} from '../../lib/defineMessages';
import {describeDataDate, formatDay, joinFacts} from '../../lib/describe';
import {phaseLabel} from '../../lib/labels';
import {colors, phaseColors} from '../../lib/theme';

const m = defineMessages({
  title: {
    id: 'timeline.title',
    description: 'Heads the stage timeline',
    defaultMessage: 'Stage timeline',
  },
  current: {
    id: 'timeline.current',
    description: 'Marks the current stage',
    defaultMessage: 'Current stage',
  },
  undated: {
    id: 'timeline.undated',
    description: 'An earlier stage that may have been skipped',
    defaultMessage: 'No date given',
  },
  unknown: {
    id: 'timeline.unknown',
    description: 'The stage is not one of the ten',
    defaultMessage: "The source's stage isn't one of these, so none is marked.",
  },
  outOfOrder: {
    id: 'timeline.outOfOrder',
    description: 'A later stage has an earlier date',
    defaultMessage:
      "The source's dates don't follow the usual order of stages.",
  },
  spent: {
    id: 'timeline.spent',
    description: 'Time spent in the current stage',
    defaultMessage:
      '{years, plural, =0 {} one {# year } other {# years }}{months, plural, =0 {} one {# month } other {# months }}in this stage as of {date}',
  },
});

const RAIL = 24;
const DOT_Y = 12;

function Rail({
  step: {stage, state},
  last,
}: {
  step: TimelineStep;
  last: boolean;
}) {
  const filled = state === 'dated' || state === 'current';
  const x = RAIL / 2;
  return (
    <View style={styles.rail} aria-hidden>
      <Svg width={RAIL} height="100%" style={StyleSheet.absoluteFill}>
        {!last && (
          <Line
            x1={x}
            y1={DOT_Y}
            x2={x}
            y2="100%"
            stroke={colors.border}
            strokeWidth={2}
            strokeDasharray={state === 'dated' ? undefined : '2 4'}
          />
        )}
        {state === 'current' && (
          <Circle
            cx={x}
            cy={DOT_Y}
            r={10.5}
            fill={colors.white}
            stroke={colors.accent}
            strokeWidth={2.5}
          />
        )}
        <Circle
          cx={x}
          cy={DOT_Y}
          r={filled ? 6.5 : 5}
          fill={filled ? phaseColors[stage] : colors.white}
          stroke={colors.boundary}
          strokeWidth={filled ? 0.5 : 1.5}
        />
      </Svg>
    </View>
  );
}

export function StageTimeline({project}: {project: Project}): ReactNode {
  const intl = useIntl();
  const steps = timelineOf(project);
  const starts = project.milestones.filter(({text}) => text === null);
  const outOfOrder = starts.some(
    ({date}, index) => date < (starts[index - 1]?.date ?? ''),
  );
  const months = monthsInStage(project);
  const spent = months
    ? intl.formatMessage(m.spent, {
        years: Math.floor(months / 12),
        months: months % 12,
        date: describeDataDate(intl, project),
      })
    : null;

  return (
    <Section title={intl.formatMessage(m.title)}>
      {project.stage === 'unknown' && (
        <Text variant="quiet">{intl.formatMessage(m.unknown)}</Text>
      )}
      <View>
        {steps.map((step, index) => {
          const current = step.state === 'current';
          return (
            <View key={step.stage} accessible style={styles.step}>
              <Rail step={step} last={index === steps.length - 1} />
              <View style={styles.text}>
                <View style={styles.line}>
                  <Text
                    variant={current ? 'strong' : 'body'}
                    color={
                      current || step.state === 'dated'
                        ? colors.ink
                        : colors.muted
                    }>
                    {phaseLabel(intl, step.stage)}
                  </Text>
                  {current && (
                    <Text variant="label" color={colors.accent}>
                      {intl.formatMessage(m.current)}
                    </Text>
                  )}
                  {step.state === 'undated' && (
                    <Text variant="quiet">{intl.formatMessage(m.undated)}</Text>
                  )}
                </View>
                {step.milestones.map(({text, date}) => (
                  <Text key={text} variant="quiet">
                    {joinFacts(text, formatDay(intl, date))}
                  </Text>
                ))}
                {current && spent && (
                  <Text variant="quiet" color={colors.ink}>
                    {spent}
                  </Text>
                )}
              </View>
            </View>
          );
        })}
      </View>
      {outOfOrder && (
        <Text variant="quiet">{intl.formatMessage(m.outOfOrder)}</Text>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  step: {flexDirection: 'row', gap: 12},
  rail: {width: RAIL},
  text: {flex: 1, paddingBottom: 12},
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 8,
  },
});
