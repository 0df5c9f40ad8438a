import {defineMessages} from './defineMessages';

/** Words that several screens share. */
export const common = defineMessages({
  appName: {
    id: 'common.appName',
    description: "The app's name",
    defaultMessage: 'Redevelopment Project Map',
  },
  map: {
    id: 'common.map',
    description: 'The Map tab, and the map itself',
    defaultMessage: 'Map',
  },
  favourites: {
    id: 'common.favourites',
    description: 'The Favourites tab',
    defaultMessage: 'Favourites',
  },
  settings: {
    id: 'common.settings',
    description: 'The Settings tab',
    defaultMessage: 'Settings',
  },
  back: {
    id: 'common.back',
    description: 'Returns to the previous screen',
    defaultMessage: 'Back',
  },
  close: {
    id: 'common.close',
    description: 'Closes a sheet, card or screen',
    defaultMessage: 'Close',
  },
  retry: {
    id: 'common.retry',
    description: 'Tries a failed download again',
    defaultMessage: 'Retry',
  },
  openSettings: {
    id: 'common.openSettings',
    description: "Opens the app's page in the system settings",
    defaultMessage: 'Open system settings',
  },
  zones: {
    id: 'common.zones',
    description: 'Heads the stages or types of renewal',
    defaultMessage: 'Renewal zones',
  },
  works: {
    id: 'common.works',
    description: 'Heads the statuses or categories of works',
    defaultMessage: 'Construction works',
  },
  viewOnSite: {
    id: 'common.viewOnSite',
    description: 'Leads to outside maps and street views',
    defaultMessage: 'View on site',
  },
  officialSource: {
    id: 'common.officialSource',
    description: "The provider's own web page",
    defaultMessage: 'Official source',
  },
  noLocation: {
    id: 'common.noLocation',
    description: 'A project that could not be placed on the map',
    defaultMessage: 'location unavailable',
  },
  noFix: {
    id: 'common.noFix',
    description: 'Location is allowed but the device gave none',
    defaultMessage: "Couldn't find your location. Check that location is on.",
  },
  removeFavourite: {
    id: 'common.removeFavourite',
    description: 'The filled star, and the swipe action',
    defaultMessage: 'Remove from favourites',
  },
  approximate: {
    id: 'common.approximate',
    description: 'A pin that is an estimate',
    defaultMessage: 'Approximate position',
  },
  disclaimerTitle: {
    id: 'common.disclaimerTitle',
    description: 'Heading of the disclaimer',
    defaultMessage: 'Not an official app',
  },
  disclaimer: {
    id: 'common.disclaimer',
    description: 'The full disclaimer',
    defaultMessage:
      'This is not an official government app and has no tie to any agency. It shows processed public open data, which may be inaccurate or out of date. Check official sources before you decide anything.',
  },
});
