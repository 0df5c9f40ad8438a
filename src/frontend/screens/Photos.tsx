import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import {type ReactNode, useRef, useState} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet} from 'react-native';
import {Carousel, type CarouselRef} from 'react-native-reanimated-carousel';

import {IconButton} from '../components/IconButton';
import {Photo, photoLabel} from '../components/Photo';
import {ScreenHeader} from '../components/ScreenHeader';
import {defineMessages} from '../lib/defineMessages';
import type {StackRoutes} from '../lib/routes';
import {colors} from '../lib/theme';

const m = defineMessages({
  previous: {
    id: 'photos.previous',
    description: 'A button of the photo viewer',
    defaultMessage: 'Previous photo',
  },
  next: {
    id: 'photos.next',
    description: 'A button of the photo viewer',
    defaultMessage: 'Next photo',
  },
});

export function PhotosScreen({
  route,
  navigation,
}: NativeStackScreenProps<StackRoutes, 'Photos'>): ReactNode {
  const intl = useIntl();
  const {urls, index: first} = route.params;
  const [current, setCurrent] = useState(first);
  const carousel = useRef<CarouselRef>(null);

  return (
    <>
      <ScreenHeader
        title={intl.formatMessage(photoLabel, {
          number: current + 1,
          total: urls.length,
        })}
        onBack={navigation.goBack}>
        <IconButton
          icon="chevron-left"
          label={intl.formatMessage(m.previous)}
          disabled={current === 0}
          onPress={() => carousel.current?.prev()}
        />
        <IconButton
          icon="chevron-right"
          label={intl.formatMessage(m.next)}
          disabled={current === urls.length - 1}
          onPress={() => carousel.current?.next()}
        />
      </ScreenHeader>
      <Carousel
        ref={carousel}
        data={urls}
        defaultIndex={first}
        loop={false}
        renderWindowSize={3}
        onSnapToItem={setCurrent}
        renderItem={({index}) => (
          <Photo urls={urls} index={index} fit="contain" />
        )}
        style={styles.viewer}
      />
    </>
  );
}

const styles = StyleSheet.create({
  viewer: {flex: 1, backgroundColor: colors.black},
});
