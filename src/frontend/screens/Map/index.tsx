import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';

import {EmptyState} from '../../components/EmptyState';
import {RequireData} from '../../components/RequireData';
import {useHasMap} from '../../hooks/useHasMap';
import {defineMessages} from '../../lib/defineMessages';
import {ProjectMap} from './ProjectMap';

const m = defineMessages({
  title: {
    id: 'map.noToken.title',
    description: 'The phone build lacks a Mapbox token',
    defaultMessage: 'This build has no map',
  },
  text: {
    id: 'map.noToken.text',
    description: 'What to do about the missing token',
    defaultMessage:
      'It was built without a Mapbox token (EXPO_PUBLIC_MAPBOX_TOKEN). Every project is still in the list.',
  },
  list: {
    id: 'map.noToken.list',
    description: 'Goes to the List tab',
    defaultMessage: 'Open the list',
  },
});

export function MapScreen(): ReactNode {
  const intl = useIntl();
  const navigation = useNavigation();

  if (!useHasMap()) {
    return (
      <EmptyState
        icon="map-outline"
        title={intl.formatMessage(m.title)}
        text={intl.formatMessage(m.text)}
        action={{
          label: intl.formatMessage(m.list),
          onPress: () => navigation.navigate('Tabs', {screen: 'List'}),
        }}
      />
    );
  }
  return (
    <RequireData>
      <ProjectMap />
    </RequireData>
  );
}
