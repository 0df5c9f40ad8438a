import {useFocusEffect} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import {type ReactNode, useCallback, useRef, useState} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {WebView} from 'react-native-webview';

import {isWebUrl} from '../../domain/links';
import {EmptyState} from '../components/EmptyState';
import {IconButton} from '../components/IconButton';
import {ScreenHeader} from '../components/ScreenHeader';
import {interceptBack} from '../lib/backButton';
import {common} from '../lib/commonMessages';
import {defineMessages} from '../lib/defineMessages';
import {openLink} from '../lib/openLink';
import type {StackRoutes} from '../lib/routes';
import {colors} from '../lib/theme';
import {showToast} from '../lib/toast';

const m = defineMessages({
  browser: {
    id: 'source.browser',
    description: "Opens the page in the phone's browser",
    defaultMessage: 'Open in browser',
  },
  noBrowser: {
    id: 'source.noBrowser',
    description: 'No browser took the page',
    defaultMessage: "Couldn't open a browser.",
  },
  failed: {
    id: 'source.failed',
    description: "The provider's page did not load",
    defaultMessage: "Couldn't load this page",
  },
});

// The library hands any address outside this list to the system, which would
// launch other apps. So all pass, and `onShouldStartLoadWithRequest` decides.
const ALL_ORIGINS = ['*'];

const NO_DETECTORS: ['none'] = ['none'];

export function SourceScreen({
  route,
  navigation,
}: NativeStackScreenProps<StackRoutes, 'Source'>): ReactNode {
  const intl = useIntl();
  const view = useRef<WebView>(null);
  const [uri, setUri] = useState(route.params.url);
  const [page, setPage] = useState({url: uri, title: '', canGoBack: false});
  const [progress, setProgress] = useState(0);
  const [failed, setFailed] = useState(false);
  const inPage = page.canGoBack && !failed;

  useFocusEffect(
    useCallback(
      () => (inPage ? interceptBack(() => view.current?.goBack()) : undefined),
      [inPage],
    ),
  );

  async function openInBrowser() {
    if (!isWebUrl(page.url) || !(await openLink({app: null, web: page.url}))) {
      showToast(intl.formatMessage(m.noBrowser));
    }
  }

  // Not through `source`, which ignores an address that it was given before.
  function openHere(url: string) {
    if (isWebUrl(url))
      view.current?.injectJavaScript(
        `location.assign(${JSON.stringify(url)});`,
      );
  }

  function retry() {
    setUri(page.url);
    setFailed(false);
  }

  return (
    <>
      <ScreenHeader
        title={page.title || intl.formatMessage(common.officialSource)}
        onBack={() => (inPage ? view.current?.goBack() : navigation.goBack())}>
        <IconButton
          icon="open-in-new"
          label={intl.formatMessage(m.browser)}
          onPress={openInBrowser}
        />
        <IconButton
          icon="close"
          label={intl.formatMessage(common.close)}
          onPress={() => navigation.goBack()}
        />
      </ScreenHeader>
      {failed || !isWebUrl(uri) ? (
        <EmptyState
          icon="web-off"
          title={intl.formatMessage(m.failed)}
          action={{label: intl.formatMessage(common.retry), onPress: retry}}
        />
      ) : (
        <>
          <View
            testID="page-progress"
            style={[
              styles.progress,
              {width: `${progress < 1 ? progress * 100 : 0}%`},
            ]}
          />
          <WebView
            ref={view}
            testID="source-page"
            source={{uri}}
            originWhitelist={ALL_ORIGINS}
            onShouldStartLoadWithRequest={({url}) => isWebUrl(url)}
            onOpenWindow={({nativeEvent}) => openHere(nativeEvent.targetUrl)}
            onNavigationStateChange={state =>
              isWebUrl(state.url) && setPage(state)
            }
            onLoadProgress={({nativeEvent}) =>
              setProgress(nativeEvent.progress)
            }
            onError={() => setFailed(true)}
            onHttpError={() => setFailed(true)}
            onRenderProcessGone={() => setFailed(true)}
            onContentProcessDidTerminate={() => setFailed(true)}
            dataDetectorTypes={NO_DETECTORS}
            allowsLinkPreview={false}
          />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  progress: {height: 3, backgroundColor: colors.accent},
});
