import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {FlatList, StyleSheet} from 'react-native';

import {Photo, photoLabel} from '../../components/Photo';
import {Section} from '../../components/Section';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {defineMessages} from '../../lib/defineMessages';
import {colors, GUTTER} from '../../lib/theme';

const m = defineMessages({
  title: {
    id: 'gallery.title',
    description: "Heads a work's photos",
    defaultMessage: 'Site photos',
  },
  none: {
    id: 'gallery.none',
    description: 'A work with no photos',
    defaultMessage: 'The source gives no photos of this work.',
  },
});

export function PhotoGallery({urls}: {urls: string[]}): ReactNode {
  const intl = useIntl();
  const navigation = useNavigation();

  return (
    <Section flush={urls.length > 0} title={intl.formatMessage(m.title)}>
      {urls.length === 0 ? (
        <Text color={colors.muted}>{intl.formatMessage(m.none)}</Text>
      ) : (
        // Only the photos near the screen are mounted, and so downloaded.
        <FlatList
          horizontal
          data={urls}
          initialNumToRender={3}
          windowSize={2}
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.strip}
          renderItem={({index}) => (
            <Touchable
              aria-label={intl.formatMessage(photoLabel, {
                number: index + 1,
                total: urls.length,
              })}
              onPress={() => navigation.navigate('Photos', {urls, index})}
              style={styles.thumbnail}>
              <Photo urls={urls} index={index} fit="cover" />
            </Touchable>
          )}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  strip: {paddingLeft: GUTTER, paddingRight: GUTTER - 8},
  thumbnail: {
    width: 168,
    height: 126,
    marginRight: 8,
    borderRadius: 10,
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
});
