import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';

import {DATASET_PAGES} from '../../../domain/dataset';
import {Section} from '../../components/Section';
import {Snapshot} from '../../components/Snapshot';
import {Text} from '../../components/Text';
import type {SavedProject} from '../../hooks/useFavourites';
import {common} from '../../lib/commonMessages';
import {defineMessages} from '../../lib/defineMessages';
import {OfficialSourceRow} from './OfficialSourceRow';

const m = defineMessages({
  ended: {
    id: 'missing.ended',
    description: 'A project that has left its feed',
    defaultMessage:
      'The source no longer lists this project. It may have finished, been cancelled or been renamed.',
  },
  notLoaded: {
    id: 'missing.notLoaded',
    description: 'A favourite whose dataset is not on the device',
    defaultMessage:
      "This project's data isn't loaded, so this is what was last seen.",
  },
});

export function MissingProject({
  saved,
}: {
  saved: SavedProject | undefined;
}): ReactNode {
  const intl = useIntl();
  return (
    <>
      <Section>
        {saved && <Snapshot {...saved} />}
        <Text>
          {intl.formatMessage(saved && !saved.ended ? m.notLoaded : m.ended)}
        </Text>
      </Section>
      {saved && (
        <OfficialSourceRow url={DATASET_PAGES[saved.favourite.dataset]} />
      )}
      <Section>
        <Text variant="quiet">{intl.formatMessage(common.disclaimer)}</Text>
      </Section>
    </>
  );
}
