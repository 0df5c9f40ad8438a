import {Image, type ImageContentFit} from 'expo-image';
import {type ReactNode, useState} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';

import {resolvePhotoUrl} from '../../domain/photos';
import {useServices} from '../contexts/ServicesContext';
import {defineMessages} from '../lib/defineMessages';
import {colors} from '../lib/theme';
import {Icon} from './Icon';
import {Text} from './Text';

const m = defineMessages({
  label: {
    id: 'photo.label',
    description: 'Names one site photo',
    defaultMessage: 'Photo {number} of {total}',
  },
  failed: {
    id: 'photo.failed',
    description: 'Stands in for a photo that did not load',
    defaultMessage: 'Photo unavailable',
  },
});

export const photoLabel = m.label;

type Props = {urls: string[]; index: number; fit: ImageContentFit};

/** Fills its parent. */
export function Photo({urls, index, fit}: Props): ReactNode {
  const intl = useIntl();
  const {backendUrl} = useServices().config;
  const uri = resolvePhotoUrl(urls[index] ?? '', backendUrl);
  const [failedUri, setFailedUri] = useState<string | null>(null);

  return failedUri === uri ? (
    <View style={[styles.fill, styles.placeholder]}>
      <Icon name="image-off-outline" size={32} color={colors.muted} />
      <Text variant="quiet" centered>
        {intl.formatMessage(m.failed)}
      </Text>
    </View>
  ) : (
    <Image
      source={{uri}}
      contentFit={fit}
      accessible
      accessibilityLabel={intl.formatMessage(m.label, {
        number: index + 1,
        total: urls.length,
      })}
      onError={() => setFailedUri(uri)}
      style={styles.fill}
    />
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    backgroundColor: colors.surface,
  },
});
