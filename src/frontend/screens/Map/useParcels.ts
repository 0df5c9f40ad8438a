import {useQuery} from '@tanstack/react-query';
import {useMemo} from 'react';
import {useIntl} from 'react-intl';

import {useServices} from '../../contexts/ServicesContext';
import {common} from '../../lib/commonMessages';
import {defineMessages} from '../../lib/defineMessages';
import {
  cadastralOverlays,
  coveredBoxes,
  nearestCovered,
  parcelState,
  parcelZoom,
} from '../../lib/map/cadastral';
import type {Overlay, Viewport} from '../../lib/map/types';
import type {ToastAction} from '../../lib/toast';
import type {CameraControl} from './useCamera';

const m = defineMessages({
  tooFar: {
    id: 'parcels.tooFar',
    description: 'The cadastral layer is on, but the map is too far out',
    defaultMessage: 'Zoom in to see parcels. They cover the blue areas.',
  },
  zoomIn: {
    id: 'parcels.zoomIn',
    description: 'Zooms to the nearest parcels',
    defaultMessage: 'Zoom in',
  },
  outside: {
    id: 'parcels.outside',
    description: 'The view is outside the parcel data',
    defaultMessage: 'There is no parcel data here.',
  },
  show: {
    id: 'parcels.show',
    description: 'Moves the map to the areas that have parcels',
    defaultMessage: 'Show where',
  },
  none: {
    id: 'parcels.none',
    description: 'The backend has drawn no parcels at all',
    defaultMessage: 'No parcel data has been published.',
  },
  failed: {
    id: 'parcels.failed',
    description: 'The parcel index could not be downloaded',
    defaultMessage: "Couldn't load the parcel map.",
  },
});

export type MapNote = {text: string; action?: ToastAction};

/** The cadastral overlays, and a note whenever no parcels can be seen. */
export function useParcels(
  on: boolean,
  view: Viewport | null,
  camera: CameraControl,
): {overlays: Overlay[]; note: MapNote | null} {
  const intl = useIntl();
  const {config, queries} = useServices();
  const {
    data: cadastre,
    isError,
    refetch,
  } = useQuery({...queries.cadastre, enabled: on});
  const boxes = useMemo(
    () => (cadastre ? coveredBoxes(cadastre) : []),
    [cadastre],
  );
  const overlays = useMemo(
    () =>
      on && cadastre
        ? cadastralOverlays(cadastre, boxes, config.backendUrl)
        : [],
    [on, cadastre, boxes, config.backendUrl],
  );

  function note(): MapNote | null {
    if (!on || !view) return null;
    if (!cadastre && isError) {
      return {
        text: intl.formatMessage(m.failed),
        action: {
          label: intl.formatMessage(common.retry),
          onPress: () => void refetch(),
        },
      };
    }
    if (cadastre === undefined) return null;
    if (cadastre === null || boxes.length === 0)
      return {text: intl.formatMessage(m.none)};

    const state = parcelState(cadastre, boxes, view);
    if (state === 'shown') return null;
    const zoomIn = () =>
      camera.goTo(
        nearestCovered(cadastre, view.center) ?? view.center,
        parcelZoom(cadastre) + 0.5,
      );
    const showAll = () =>
      camera.fit(
        boxes.flatMap(([west, south, east, north]) => [
          {lat: south, lng: west},
          {lat: north, lng: east},
        ]),
      );
    return state === 'too_far'
      ? {
          text: intl.formatMessage(m.tooFar),
          action: {label: intl.formatMessage(m.zoomIn), onPress: zoomIn},
        }
      : {
          text: intl.formatMessage(m.outside),
          action: {label: intl.formatMessage(m.show), onPress: showAll},
        };
  }

  return {overlays, note: note()};
}
