import type {Point} from '../../domain/geo';
import type {KeyValueStore} from '../lib/storage';

type Permission = {granted: boolean; onAsk: 'allow' | 'refuse'; asked: number};

export type Notice = {title: string; data: object; channelId?: string};

/** Like MMKV, it throws when the disk is full. */
class Disk implements KeyValueStore {
  files = new Map<string, string>();
  writes: string[] = [];

  getString = (key: string) => this.files.get(key);
  clearAll = () => this.files.clear();
  set = (key: string, value: unknown) => {
    const growth = String(value).length - (this.files.get(key)?.length ?? 0);
    if (usedSpace() + growth > phone.diskSpace) throw new Error('Disk full');
    this.files.set(key, String(value));
    this.writes.push(key);
  };
}

function newPhone() {
  return {
    language: 'en',
    storage: {user: new Disk(), cache: new Disk()},
    /** In characters, for both stores together. */
    diskSpace: Infinity,
    location: {granted: false, onAsk: 'refuse', asked: 0} as Permission,
    position: {lat: 37.55, lng: 126.95} as Point,
    notifications: {granted: false, onAsk: 'allow', asked: 0} as Permission,
    channels: [] as string[],
    tray: [] as Notice[],
    lastTap: null as object | null,
    /** The schemes that an installed app takes. */
    schemes: ['https', 'http'],
    opened: [] as string[],
    clipboard: '',
    /** Background tasks that the system will run. They outlive the process. */
    scheduled: new Set<string>(),
    process: newProcess(),
  };
}

/** What the app has set up since it was last started. */
export function newProcess() {
  return {
    tasks: new Map<string, () => Promise<unknown>>(),
    tapListeners: new Set<(response: object) => void>(),
    stateListeners: new Set<(state: string) => void>(),
    backListeners: new Set<() => unknown>(),
    showsInForeground: false,
  };
}

/** The operating system, as far as the app can tell. New for each test. */
export const phone = newPhone();

export function resetPhone(): void {
  Object.assign(phone, newPhone());
}

export function usedSpace(): number {
  return Object.values(phone.storage)
    .flatMap(disk => [...disk.files.values()])
    .reduce((sum, text) => sum + text.length, 0);
}
