import {memo, type ReactNode, useState} from 'react';
import {useIntl} from 'react-intl';

import {type Sort, SORTS} from '../../../domain/filter';
import {Button} from '../../components/Button';
import {Chip} from '../../components/Chip';
import {ChoiceRow} from '../../components/ChoiceRow';
import {Sheet} from '../../components/Sheet';
import {useServices} from '../../contexts/ServicesContext';
import {defineMessages} from '../../lib/defineMessages';
import {useLocationRemedy} from './useLocationRemedy';

const m = defineMessages({
  title: {
    id: 'sort.title',
    description: 'Heads the sort menu',
    defaultMessage: 'Sort by',
  },
  button: {
    id: 'sort.button',
    description: 'Read aloud for the sort button',
    defaultMessage: 'Sort by: {sort}',
  },
  stage: {
    id: 'sort.stage',
    description: 'Earliest stage first',
    defaultMessage: 'Stage',
  },
  households: {
    id: 'sort.households',
    description: 'Most planned households first',
    defaultMessage: 'Households',
  },
  name: {
    id: 'sort.name',
    description: 'Korean alphabetical order',
    defaultMessage: 'Name',
  },
  distance: {
    id: 'sort.distance',
    description: 'Nearest first',
    defaultMessage: 'Near me',
  },
});

function SortSheet({current, onClose}: {current: Sort; onClose: () => void}) {
  const intl = useIntl();
  const {filter} = useServices();
  const remedy = useLocationRemedy();

  return (
    <Sheet
      title={intl.formatMessage(m.title)}
      onClose={onClose}
      buttons={
        remedy?.action && (
          <Button variant="outlined" icon="crosshairs-gps" {...remedy.action} />
        )
      }>
      {SORTS.map(sort => (
        <ChoiceRow
          key={sort}
          role="radio"
          title={intl.formatMessage(m[sort])}
          detail={sort === 'distance' ? remedy?.hint : null}
          disabled={sort === 'distance' && remedy !== null}
          checked={sort === current}
          onPress={() => {
            filter.change({sort});
            onClose();
          }}
        />
      ))}
    </Sheet>
  );
}

export const SortButton = memo(function SortButton({
  sort,
}: {
  sort: Sort;
}): ReactNode {
  const intl = useIntl();
  const [open, setOpen] = useState(false);
  const label = intl.formatMessage(m[sort]);
  return (
    <>
      <Chip
        icon="swap-vertical"
        label={label}
        aria-label={intl.formatMessage(m.button, {sort: label})}
        onPress={() => setOpen(true)}
      />
      {open && <SortSheet current={sort} onClose={() => setOpen(false)} />}
    </>
  );
});
