import {type ReactNode, useState} from 'react';
import {useIntl} from 'react-intl';
import {useStore} from 'zustand';

import {Button} from '../../components/Button';
import {Row} from '../../components/Row';
import {Sheet} from '../../components/Sheet';
import {useServices} from '../../contexts/ServicesContext';
import {defineMessages} from '../../lib/defineMessages';

const m = defineMessages({
  title: {
    id: 'clear.title',
    description: 'Removes every favourite, after a confirmation',
    defaultMessage: 'Clear favourites',
  },
  count: {
    id: 'clear.count',
    description: 'How many favourites there are',
    defaultMessage: '{count, number} saved',
  },
  question: {
    id: 'clear.question',
    description: 'Heads the confirmation',
    defaultMessage:
      '{count, plural, one {Remove your one favourite?} other {Remove all # favourites?}}',
  },
  warning: {
    id: 'clear.warning',
    description: 'Under the question',
    defaultMessage: "This can't be undone.",
  },
  confirm: {
    id: 'clear.confirm',
    description: 'Confirms the removal',
    defaultMessage: 'Remove',
  },
  cancel: {
    id: 'clear.cancel',
    description: 'Keeps the favourites',
    defaultMessage: 'Cancel',
  },
});

export function ClearFavouritesRow(): ReactNode {
  const intl = useIntl();
  const {favourites} = useServices();
  const count = useStore(favourites.state, state => state.favourites.length);
  const [asking, setAsking] = useState(false);
  const close = () => setAsking(false);

  return (
    <>
      <Row
        icon="star-off-outline"
        title={intl.formatMessage(m.title)}
        detail={intl.formatMessage(m.count, {count})}
        disabled={count === 0}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <Sheet
          icon="star-off-outline"
          title={intl.formatMessage(m.question, {count})}
          text={intl.formatMessage(m.warning)}
          onClose={close}
          buttons={
            <>
              <Button
                variant="danger"
                label={intl.formatMessage(m.confirm)}
                onPress={() => {
                  favourites.clear();
                  close();
                }}
              />
              <Button
                variant="outlined"
                label={intl.formatMessage(m.cancel)}
                onPress={close}
              />
            </>
          }
        />
      )}
    </>
  );
}
