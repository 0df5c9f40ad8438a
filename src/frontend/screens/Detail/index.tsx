import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {ScrollView} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {IconButton} from '../../components/IconButton';
import {ScreenHeader} from '../../components/ScreenHeader';
import {useServices} from '../../contexts/ServicesContext';
import {useCatalogue} from '../../hooks/useCatalogue';
import {useDatasets} from '../../hooks/useDatasets';
import {useFavourites} from '../../hooks/useFavourites';
import {common} from '../../lib/commonMessages';
import {defineMessages} from '../../lib/defineMessages';
import {datasetLabel} from '../../lib/labels';
import type {StackRoutes} from '../../lib/routes';
import {colors} from '../../lib/theme';
import {MissingProject} from './MissingProject';
import {ProjectDetail} from './ProjectDetail';

const m = defineMessages({
  add: {
    id: 'detail.addFavourite',
    description: 'Read aloud for the empty star',
    defaultMessage: 'Add to favourites',
  },
});

export function DetailScreen({
  route,
  navigation,
}: NativeStackScreenProps<StackRoutes, 'Detail'>): ReactNode {
  const intl = useIntl();
  const {bottom} = useSafeAreaInsets();
  const {favourites} = useServices();
  const datasets = useDatasets();
  const {projectId} = route.params;
  const saved = useFavourites().find(
    ({favourite}) => favourite.projectId === projectId,
  );
  const project = useCatalogue().byId().get(projectId);
  const dataset = project?.dataset ?? saved?.favourite.dataset;

  function toggle() {
    if (saved) favourites.remove(projectId);
    else if (project)
      favourites.add(project, datasets[project.dataset].data?.sample ?? false);
    // With neither a project nor its snapshot, nothing is left to show.
    if (!project) navigation.goBack();
  }

  return (
    <>
      <ScreenHeader
        title={dataset ? datasetLabel(intl, dataset) : ''}
        onBack={navigation.goBack}>
        {dataset && (
          <IconButton
            icon={saved ? 'star' : 'star-outline'}
            color={saved ? colors.star : colors.ink}
            label={intl.formatMessage(saved ? common.removeFavourite : m.add)}
            onPress={toggle}
          />
        )}
      </ScreenHeader>
      <ScrollView
        testID="detail"
        contentContainerStyle={{paddingBottom: bottom}}>
        {project ? (
          <ProjectDetail project={project} />
        ) : (
          <MissingProject saved={saved} />
        )}
      </ScrollView>
    </>
  );
}
