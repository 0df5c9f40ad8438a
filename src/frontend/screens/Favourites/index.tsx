import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {FlatList} from 'react-native';

import {EmptyState} from '../../components/EmptyState';
import {ScreenHeader} from '../../components/ScreenHeader';
import {useProjectActions} from '../../components/useProjectActions';
import {useFavourites} from '../../hooks/useFavourites';
import {useLocation} from '../../hooks/useLocation';
import {common} from '../../lib/commonMessages';
import {defineMessages} from '../../lib/defineMessages';
import {FavouriteRow} from './FavouriteRow';

const m = defineMessages({
  empty: {
    id: 'favourites.empty',
    description: 'The empty Favourites tab',
    defaultMessage: 'No favourites yet. Tap the star on any project.',
  },
  browse: {
    id: 'favourites.browse',
    description: 'Goes to the List tab',
    defaultMessage: 'Browse projects',
  },
});

export function FavouritesScreen(): ReactNode {
  const intl = useIntl();
  const navigation = useNavigation();
  const saved = useFavourites();
  const {position} = useLocation();
  const {sheet, ...actions} = useProjectActions();

  return (
    <>
      <ScreenHeader title={intl.formatMessage(common.favourites)} />
      {saved.length === 0 ? (
        <EmptyState
          icon="star-outline"
          title={intl.formatMessage(m.empty)}
          action={{
            label: intl.formatMessage(m.browse),
            onPress: () => navigation.navigate('Tabs', {screen: 'List'}),
          }}
        />
      ) : (
        <FlatList
          testID="favourites"
          data={saved}
          keyExtractor={({favourite}) => favourite.projectId}
          renderItem={({item}) => (
            <FavouriteRow saved={item} origin={position} {...actions} />
          )}
        />
      )}
      {sheet}
    </>
  );
}
