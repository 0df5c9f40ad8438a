import {type Bounds, type Point, withinBounds} from './geo';
import {isPlaced, type Project} from './project';

/** Google is last: its imagery in Korea is the oldest and thinnest. */
export const PROVIDERS = ['kakao', 'naver', 'google'] as const;

export type Provider = (typeof PROVIDERS)[number];

/** Try `app` first. Null means that the web address opens the app itself. */
export type Link = {app: string | null; web: string};

/** Every text here is already encoded. */
type Forms = {
  position: (place: Point & {name: string}, appId: string) => Link;
  search: (address: string, appId: string) => Link;
};

/** A server that decodes a path first takes commas and slashes as separators. */
function inPath(encoded: string): string {
  return encoded.replace(/%2[CF]/g, '%20');
}

const FORMS: Record<Provider, Forms> = {
  kakao: {
    position: ({lat, lng}) => ({
      app: `kakaomap://roadView?p=${lat},${lng}`,
      web: `https://map.kakao.com/link/roadview/${lat},${lng}`,
    }),
    search: address => ({
      app: `kakaomap://search?q=${address}`,
      web: `https://map.kakao.com/link/search/${inPath(address)}`,
    }),
  },
  naver: {
    position: ({lat, lng, name}, appId) => ({
      app: `nmap://place?lat=${lat}&lng=${lng}&name=${name}&appname=${appId}`,
      web: `https://map.naver.com/?lng=${lng}&lat=${lat}&title=${name}`,
    }),
    search: (address, appId) => ({
      app: `nmap://search?query=${address}&appname=${appId}`,
      web: `https://map.naver.com/p/search/${inPath(address)}`,
    }),
  },
  google: {
    position: ({lat, lng}) => ({
      app: null,
      web: `https://www.google.com/maps/@?api=1&map_action=pano&viewpoint=${lat}%2C${lng}`,
    }),
    search: address => ({
      app: null,
      web: `https://www.google.com/maps/search/?api=1&query=${address}`,
    }),
  },
};

/** The range that Naver accepts. A point outside it is no site of ours. */
const KOREA: Bounds = [122.37, 31.43, 132, 44.35];

/** At twelve characters each when encoded, this fits Google's 2,048. */
export const MAX_LINK_TEXT = 150;

function encode(text: string): string {
  const whole = [...text]
    .slice(0, MAX_LINK_TEXT)
    // Half of a surrogate pair would make the encoder throw.
    .map(character =>
      /^[\ud800-\udfff]$/.test(character) ? '\ufffd' : character,
    );
  return encodeURIComponent(whole.join(''));
}

/** Blanks and separators find nothing, and `..` in a path leads elsewhere. */
function isSearchable(address: string | null): address is string {
  return address !== null && /[^\s.,/]/.test(address);
}

export type SiteLinks = {
  /** The site itself. Null unless the position is a lot or next to one. */
  position: Link | null;
  /** An address search. Null if the position is exact, or with no address. */
  search: Link | null;
};

export function siteLinks(
  project: Project,
  provider: Provider,
  appId: string,
): SiteLinks {
  const forms = FORMS[provider];
  const {precision, searchAddress} = project;
  const position =
    isPlaced(project) &&
    (precision === 'exact' || precision === 'nearby') &&
    withinBounds(project, KOREA)
      ? forms.position(
          {lat: project.lat, lng: project.lng, name: encode(project.name)},
          encode(appId),
        )
      : null;
  const search =
    isSearchable(searchAddress) && (position === null || precision !== 'exact')
      ? forms.search(encode(searchAddress), encode(appId))
      : null;
  return {position, search};
}

export function isWebUrl(url: string): boolean {
  return /^https?:\/\//i.test(url);
}
