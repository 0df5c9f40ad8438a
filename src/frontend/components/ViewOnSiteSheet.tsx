import type {ReactNode} from 'react';

import type {Project} from '../../domain/project';
import {describeAddress} from '../lib/describe';
import {Sheet} from './Sheet';
import {SiteLinkRows} from './SiteLinkRows';

type Props = {project: Project; onClose: () => void};

export function ViewOnSiteSheet({project, onClose}: Props): ReactNode {
  return (
    <Sheet
      title={project.name}
      text={describeAddress(project)}
      onClose={onClose}>
      <SiteLinkRows project={project} onDone={onClose} />
    </Sheet>
  );
}
