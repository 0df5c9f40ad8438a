// Stand-ins for the libraries that are all native code. Each acts on `phone`.
import {phone} from './phone';

function listen<Listener>(listeners: Set<Listener>, listener: Listener) {
  listeners.add(listener);
  return {remove: () => listeners.delete(listener)};
}

async function check(name: 'location' | 'notifications') {
  const {granted, asked} = phone[name];
  return {granted, canAskAgain: asked === 0};
}

async function ask(name: 'location' | 'notifications') {
  const permission = phone[name];
  permission.granted ||= permission.asked === 0 && permission.onAsk === 'allow';
  permission.asked += 1;
  return check(name);
}

export const location = {
  Accuracy: {Balanced: 3},
  getForegroundPermissionsAsync: () => check('location'),
  requestForegroundPermissionsAsync: () => ask('location'),
  getLastKnownPositionAsync: async () => null,
  getCurrentPositionAsync: async () => ({
    coords: {latitude: phone.position.lat, longitude: phone.position.lng},
  }),
};

export const notifications = {
  AndroidImportance: {DEFAULT: 5},
  getPermissionsAsync: () => check('notifications'),
  // Android 13 shows no prompt to an app that has no channel.
  requestPermissionsAsync: () =>
    phone.channels.length > 0 ? ask('notifications') : check('notifications'),
  setNotificationChannelAsync: async id => void phone.channels.push(id),
  setNotificationHandler: async ({handleNotification}) => {
    const {shouldShowBanner} = await handleNotification();
    phone.process.showsInForeground = shouldShowBanner;
  },
  scheduleNotificationAsync: async ({content, trigger}) => {
    if (!phone.notifications.granted) throw new Error('Not permitted');
    phone.tray.push({...content, channelId: trigger?.channelId});
  },
  getLastNotificationResponse: () => phone.lastTap,
  clearLastNotificationResponse: () => (phone.lastTap = null),
  addNotificationResponseReceivedListener: listener =>
    listen(phone.process.tapListeners, listener),
};

export const taskManager = {
  defineTask: (name, task) => phone.process.tasks.set(name, task),
};

// Both look before they act, and registering looks twice, as the library does.
export const backgroundTask = {
  BackgroundTaskResult: {Success: 1, Failed: 2},
  async registerTaskAsync(name) {
    if (!phone.process.tasks.has(name)) throw new Error('Task is not defined');
    await 'status';
    if (!(await phone.scheduled.has(name))) phone.scheduled.add(name);
  },
  async unregisterTaskAsync(name) {
    if (await phone.scheduled.has(name)) phone.scheduled.delete(name);
  },
};

export const linking = {
  async openURL(url: string) {
    if (!phone.schemes.includes(url.split(':')[0]!))
      throw new Error(`No app takes ${url}`);
    phone.opened.push(url);
  },
  openSettings: async () => void phone.opened.push('system settings'),
};

export const clipboard = {
  setStringAsync: async (text: string) => Boolean((phone.clipboard = text)),
};

const LOCALES = {en: [{languageCode: 'en'}], ko: [{languageCode: 'ko'}]};
const getLocales = () => LOCALES[phone.language];

export const localization = {getLocales, useLocales: getLocales};

export const appState = (_: string, listener) =>
  listen(phone.process.stateListeners, listener);

export const backHandler = (_: string, listener) =>
  listen(phone.process.backListeners, listener);
