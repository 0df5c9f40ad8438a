import BottomSheet, {BottomSheetFlatList} from '@gorhom/bottom-sheet';
import {useFocusEffect} from '@react-navigation/native';
import {type ReactNode, useCallback, useEffect} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';

import type {Point} from '../../../domain/geo';
import type {Project} from '../../../domain/project';
import {IconButton} from '../../components/IconButton';
import {ProjectRow} from '../../components/ProjectRow';
import {SHEET_PROPS} from '../../components/SheetFrame';
import {Text} from '../../components/Text';
import {useProjectActions} from '../../components/useProjectActions';
import {interceptBack} from '../../lib/backButton';
import {common} from '../../lib/commonMessages';
import {defineMessages} from '../../lib/defineMessages';
import {joinFacts} from '../../lib/describe';
import {colors, floating, GUTTER} from '../../lib/theme';

const m = defineMessages({
  shared: {
    id: 'card.shared',
    description: 'Heads the projects that share one marker',
    defaultMessage: '{count, number} projects here',
  },
});

type Props = {
  projects: Project[];
  origin: Point | null;
  maxHeight: number;
  onHeight: (height: number) => void;
  onClose: () => void;
};

export function MarkerCard({
  projects,
  origin,
  maxHeight,
  onHeight,
  onClose,
}: Props): ReactNode {
  const intl = useIntl();
  const {sheet, ...actions} = useProjectActions();
  useFocusEffect(useCallback(() => interceptBack(onClose), [onClose]));
  useEffect(() => () => onHeight(0), [onHeight]);

  const heading = joinFacts(
    projects.length > 1 &&
      intl.formatMessage(m.shared, {count: projects.length}),
    projects.every(({precision}) => precision !== 'exact') &&
      intl.formatMessage(common.approximate),
  );

  return (
    <>
      <BottomSheet
        {...SHEET_PROPS}
        enablePanDownToClose
        enableOverDrag={false}
        maxDynamicContentSize={maxHeight}
        onClose={onClose}
        backgroundComponent={null}
        handleComponent={null}
        style={styles.card}>
        <BottomSheetFlatList
          testID="marker-card"
          data={projects}
          keyExtractor={({id}) => id}
          onContentSizeChange={(_, height) =>
            height > 0 && onHeight(Math.min(height, maxHeight))
          }
          ListHeaderComponent={
            <View style={styles.header}>
              <Text variant="label" color={colors.muted} style={styles.heading}>
                {heading}
              </Text>
              <IconButton
                icon="close"
                color={colors.muted}
                label={intl.formatMessage(common.close)}
                onPress={onClose}
              />
            </View>
          }
          renderItem={({item}) => (
            <ProjectRow project={item} origin={origin} {...actions} />
          )}
        />
      </BottomSheet>
      {sheet}
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.white,
    borderTopLeftRadius: 20,
    borderTopRightRadius: 20,
    ...floating,
  },
  header: {
    paddingLeft: GUTTER,
    paddingRight: 17,
    flexDirection: 'row',
    alignItems: 'center',
  },
  heading: {flex: 1},
});
