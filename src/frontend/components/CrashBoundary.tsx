import type {ReactNode} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {useIntl} from 'react-intl';

import {common} from '../lib/commonMessages';
import {defineMessages} from '../lib/defineMessages';
import {EmptyState} from './EmptyState';

const m = defineMessages({
  title: {
    id: 'crash.title',
    description: 'A screen crashed',
    defaultMessage: 'Something went wrong on this screen',
  },
  text: {
    id: 'crash.text',
    description: 'Reassurance after a crash',
    defaultMessage: 'Your favourites and settings are safe.',
  },
});

/** Without `onBack` there is nowhere to go back to, and it offers a retry. */
export function CrashBoundary({
  onBack,
  children,
}: {
  onBack?: () => void;
  children: ReactNode;
}): ReactNode {
  const intl = useIntl();
  return (
    <ErrorBoundary
      fallbackRender={({resetErrorBoundary}) => (
        <EmptyState
          icon="alert-outline"
          title={intl.formatMessage(m.title)}
          text={intl.formatMessage(m.text)}
          action={{
            label: intl.formatMessage(onBack ? common.back : common.retry),
            onPress: onBack ?? (() => resetErrorBoundary()),
          }}
        />
      )}>
      {children}
    </ErrorBoundary>
  );
}
