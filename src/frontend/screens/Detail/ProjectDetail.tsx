import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';

import {isPlaced, isWork, type Project} from '../../../domain/project';
import {phaseOf} from '../../../domain/stage';
import {PhaseBadge} from '../../components/PhaseBadge';
import {Section} from '../../components/Section';
import {SiteLinkRows} from '../../components/SiteLinkRows';
import {Text} from '../../components/Text';
import {useHasMap} from '../../hooks/useHasMap';
import {common} from '../../lib/commonMessages';
import {describePhase, describePlaceAndType} from '../../lib/describe';
import {markerKey} from '../../lib/map/markers';
import {colors} from '../../lib/theme';
import {Footer} from './Footer';
import {InsetMap} from './InsetMap';
import {OfficialSourceRow} from './OfficialSourceRow';
import {PhotoGallery} from './PhotoGallery';
import {StageTimeline} from './StageTimeline';
import {WorkFacts} from './WorkFacts';
import {ZoneFacts} from './ZoneFacts';

export function ProjectDetail({project}: {project: Project}): ReactNode {
  const intl = useIntl();
  const hasMap = useHasMap();
  const work = isWork(project);

  return (
    <>
      {hasMap && isPlaced(project) && (
        <InsetMap key={markerKey(project)} project={project} />
      )}
      <Section>
        <Text variant="headline" role="heading" selectable>
          {project.name}
        </Text>
        <Text color={colors.muted}>{describePlaceAndType(intl, project)}</Text>
        <PhaseBadge
          phase={phaseOf(project)}
          label={describePhase(intl, project)}
        />
      </Section>
      {work ? <WorkFacts project={project} /> : <ZoneFacts project={project} />}
      <Section flush title={intl.formatMessage(common.viewOnSite)}>
        <SiteLinkRows project={project} />
      </Section>
      {work ? (
        <PhotoGallery urls={project.photoUrls} />
      ) : (
        <StageTimeline project={project} />
      )}
      {project.sourceUrl && <OfficialSourceRow url={project.sourceUrl} />}
      <Footer project={project} />
    </>
  );
}
