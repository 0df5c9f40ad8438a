import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import type {Point} from '../../../domain/geo';
import {Icon} from '../../components/Icon';
import {ProjectRow, rowStyles} from '../../components/ProjectRow';
import {Snapshot} from '../../components/Snapshot';
import {Touchable} from '../../components/Touchable';
import type {ProjectActions} from '../../components/useProjectActions';
import {useServices} from '../../contexts/ServicesContext';
import type {SavedProject} from '../../hooks/useFavourites';
import {common} from '../../lib/commonMessages';
import {colors} from '../../lib/theme';

type Props = Omit<ProjectActions, 'sheet'> & {
  saved: SavedProject;
  origin: Point | null;
};

function Bin() {
  return (
    <View style={styles.bin}>
      <Icon name="trash-can-outline" size={28} color={colors.white} />
    </View>
  );
}

export function FavouriteRow({
  saved,
  origin,
  onOpen,
  onViewOnSite,
}: Props): ReactNode {
  const intl = useIntl();
  const {favourites} = useServices();
  const {projectId} = saved.favourite;
  const remove = () => favourites.remove(projectId);
  const forScreenReaders = {
    accessibilityActions: [
      {name: 'remove', label: intl.formatMessage(common.removeFavourite)},
    ],
    onAccessibilityAction: remove,
  };

  return (
    <Swipeable
      renderRightActions={() => <Bin />}
      rightThreshold={110}
      onSwipeableOpen={remove}>
      {saved.project ? (
        <ProjectRow
          project={saved.project}
          origin={origin}
          onOpen={onOpen}
          onViewOnSite={onViewOnSite}
          {...forScreenReaders}
        />
      ) : (
        <View style={rowStyles.row}>
          <Touchable
            onPress={() => onOpen({id: projectId})}
            style={rowStyles.main}
            {...forScreenReaders}>
            <Snapshot {...saved} />
          </Touchable>
        </View>
      )}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  bin: {
    flex: 1,
    paddingRight: 28,
    alignItems: 'flex-end',
    justifyContent: 'center',
    backgroundColor: colors.danger,
  },
});
