import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';

import {type Provider, PROVIDERS} from '../../domain/links';
import type {Project} from '../../domain/project';
import {useSiteActions} from '../hooks/useSiteActions';
import {common} from '../lib/commonMessages';
import {defineMessages} from '../lib/defineMessages';
import {colors, GUTTER} from '../lib/theme';
import {Button} from './Button';
import {Icon, type IconName} from './Icon';
import {IconButton} from './IconButton';
import {Row} from './Row';
import {Text} from './Text';

const atPosition = defineMessages<Provider>({
  kakao: {
    id: 'site.kakao',
    description: "Opens Kakao's street-level view",
    defaultMessage: 'Kakao roadview',
  },
  naver: {
    id: 'site.naver',
    description: "Opens Naver's map at the site",
    defaultMessage: 'Naver Map',
  },
  google: {
    id: 'site.google',
    description: "Opens Google's street-level view",
    defaultMessage: 'Google Street View',
  },
});

const byAddress = defineMessages<Provider>({
  kakao: {
    id: 'site.kakaoSearch',
    description: 'Searches for the address there',
    defaultMessage: 'Address search in Kakao Map',
  },
  naver: {
    id: 'site.naverSearch',
    description: 'Searches for the address there',
    defaultMessage: 'Address search in Naver Map',
  },
  google: {
    id: 'site.googleSearch',
    description: 'Searches for the address there',
    defaultMessage: 'Address search in Google Maps',
  },
});

const m = defineMessages({
  searchOnly: {
    id: 'site.searchOnly',
    description: 'Why there is no street view',
    defaultMessage:
      "The exact spot isn't known, so these search for {address}.",
  },
  nothing: {
    id: 'site.nothing',
    description: 'Why the links are disabled',
    defaultMessage:
      'The source gives no usable position or address for this project.',
  },
  share: {
    id: 'site.share',
    description: "Opens the system's share sheet",
    defaultMessage: 'Share',
  },
});

const ICONS: Record<Provider, IconName> = {
  kakao: 'road-variant',
  naver: 'map-marker-outline',
  google: 'google-street-view',
};

type Props = {project: Project; onDone?: () => void};

export function SiteLinkRows({project, onDone}: Props): ReactNode {
  const intl = useIntl();
  const {linksOf, open, copyAddress, share} = useSiteActions(project, onDone);
  const rows = PROVIDERS.map(provider => ({provider, ...linksOf(provider)}));
  const address = project.searchAddress;

  return (
    <>
      {rows.every(({position}) => !position) && (
        <Text variant="quiet" style={styles.reason}>
          {address
            ? intl.formatMessage(m.searchOnly, {address})
            : intl.formatMessage(m.nothing)}
        </Text>
      )}
      {rows.map(({provider, position, search}) => {
        const link = position ?? search;
        const searchLabel = intl.formatMessage(byAddress[provider]);
        return (
          <View key={provider} style={styles.provider}>
            <Row
              role="link"
              icon={!position && search ? 'magnify' : ICONS[provider]}
              title={
                !position && search
                  ? searchLabel
                  : intl.formatMessage(atPosition[provider])
              }
              detail={
                position && project.precision === 'nearby'
                  ? intl.formatMessage(common.approximate)
                  : null
              }
              trailing={
                link && (
                  <Icon name="open-in-new" size={20} color={colors.accent} />
                )
              }
              disabled={!link}
              onPress={() => link && open(link)}
              style={styles.grow}
            />
            {position && search && (
              <IconButton
                role="link"
                variant="tinted"
                icon="magnify"
                label={searchLabel}
                onPress={() => open(search)}
                style={styles.search}
              />
            )}
          </View>
        );
      })}
      <View style={styles.buttons}>
        {copyAddress && (
          <Button
            {...copyAddress}
            variant="outlined"
            icon="content-copy"
            style={styles.button}
          />
        )}
        <Button
          variant="outlined"
          icon="share-variant-outline"
          label={intl.formatMessage(m.share)}
          onPress={share}
          style={styles.button}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  reason: {paddingHorizontal: GUTTER, paddingBottom: 4},
  provider: {flexDirection: 'row', alignItems: 'center'},
  grow: {flex: 1},
  search: {marginRight: GUTTER},
  buttons: {
    paddingHorizontal: GUTTER,
    paddingTop: 8,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 10,
  },
  button: {flexGrow: 1},
});
