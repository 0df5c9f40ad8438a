import {memo, type ReactNode, useMemo} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';

import {metresBetween, type Point} from '../../domain/geo';
import {isPlaced, type Project} from '../../domain/project';
import type {Term} from '../../domain/search/terms';
import {phaseOf} from '../../domain/stage';
import {formatDistance} from '../../domain/units';
import {common} from '../lib/commonMessages';
import {defineMessages} from '../lib/defineMessages';
import {
  describePhase,
  describePlaceAndType,
  describeScale,
} from '../lib/describe';
import {colors, GUTTER} from '../lib/theme';
import {Highlighted} from './Highlighted';
import {IconButton} from './IconButton';
import {PhaseBadge} from './PhaseBadge';
import {Text} from './Text';
import {Touchable, type TouchableProps} from './Touchable';

const m = defineMessages({
  viewOnSite: {
    id: 'row.viewOnSite',
    description: "Read aloud for a row's street-view button",
    defaultMessage: 'View on site: {name}',
  },
  about: {
    id: 'row.about',
    description: 'A distance to an approximate position',
    defaultMessage: 'about {distance}',
  },
});

/** The least, at any text size. */
export const ROW_HEIGHT = 100;

const NO_TERMS: Term[] = [];

type Props = Pick<
  TouchableProps,
  'accessibilityActions' | 'onAccessibilityAction'
> & {
  project: Project;
  origin: Point | null;
  terms?: Term[];
  onOpen: (project: Project) => void;
  onViewOnSite: (project: Project) => void;
};

export const ProjectRow = memo(function ProjectRow({
  project,
  origin,
  terms = NO_TERMS,
  onOpen,
  onViewOnSite,
  ...accessibility
}: Props): ReactNode {
  const intl = useIntl();
  // A keystroke changes only the highlight of a row that stays.
  const {place, phase, scale} = useMemo(
    () => ({
      place: describePlaceAndType(intl, project),
      phase: describePhase(intl, project),
      scale: describeScale(intl, project),
    }),
    [intl, project],
  );
  const distance =
    origin &&
    isPlaced(project) &&
    formatDistance(metresBetween(origin, project));

  return (
    <View style={rowStyles.row}>
      <Touchable
        testID="project-row"
        onPress={() => onOpen(project)}
        style={rowStyles.main}
        {...accessibility}>
        <Text variant="title" numberOfLines={2}>
          <Highlighted text={project.name} terms={terms} />
        </Text>
        <Text variant="quiet">
          <Highlighted text={place} terms={terms} />
          {!isPlaced(project) && ` · ${intl.formatMessage(common.noLocation)}`}
        </Text>
        <View style={rowStyles.facts}>
          <PhaseBadge phase={phaseOf(project)} label={phase} />
          {scale ? (
            <Text variant="quiet" color={colors.ink} style={styles.scale}>
              {scale}
            </Text>
          ) : null}
        </View>
      </Touchable>
      <View style={styles.edge}>
        <IconButton
          variant="tinted"
          icon="google-street-view"
          label={intl.formatMessage(m.viewOnSite, {name: project.name})}
          onPress={() => onViewOnSite(project)}
        />
        {distance ? (
          <Text testID="distance" variant="label" centered>
            {project.precision === 'area'
              ? intl.formatMessage(m.about, {distance})
              : distance}
          </Text>
        ) : null}
      </View>
    </View>
  );
});

export const rowStyles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.white,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
  main: {
    flex: 1,
    minHeight: ROW_HEIGHT,
    paddingLeft: GUTTER,
    paddingRight: 4,
    paddingVertical: 12,
    gap: 2,
    justifyContent: 'center',
  },
  facts: {
    marginTop: 4,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    rowGap: 4,
  },
});

const styles = StyleSheet.create({
  scale: {flexShrink: 1},
  edge: {
    minWidth: 68,
    maxWidth: '30%',
    paddingRight: 10,
    paddingVertical: 8,
    gap: 2,
    alignItems: 'center',
  },
});
