import {useNavigation} from '@react-navigation/native';
import {type ReactNode, useCallback, useState} from 'react';
import {Keyboard} from 'react-native';

import type {Project} from '../../domain/project';
import {ViewOnSiteSheet} from './ViewOnSiteSheet';

export type ProjectActions = {
  onOpen: (project: Pick<Project, 'id'>) => void;
  onViewOnSite: (project: Project) => void;
  /** To be rendered by the screen. */
  sheet: ReactNode;
};

/** What the two parts of a project's row do, on any screen. */
export function useProjectActions(): ProjectActions {
  const navigation = useNavigation();
  const [site, setSite] = useState<Project | null>(null);
  return {
    onOpen: useCallback(
      ({id}) => {
        Keyboard.dismiss();
        navigation.navigate('Detail', {projectId: id});
      },
      [navigation],
    ),
    onViewOnSite: setSite,
    sheet: site && (
      <ViewOnSiteSheet project={site} onClose={() => setSite(null)} />
    ),
  };
}
