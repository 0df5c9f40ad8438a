import {PROVIDERS, siteLinks} from '../src/domain/links';
import type {Project} from '../src/domain/project';

export const APP_ID = 'org.example.app';

/** What a provider would read from a link. Throws on a form it doesn't know. */
function read(link: string) {
  const url = new URL(link);
  if (/[^!-~]|[#+]|%(?![\dA-F]{2})/.test(link)) {
    throw new Error(`Not fully encoded: ${link}`);
  }
  const query = Object.fromEntries(url.searchParams);
  const pair = (text = '') => text.split(',').map(Number);
  // As strict as a server that decodes the path before it splits it.
  const [, folder, last = ''] = /^(.*\/)?(.*)$/s.exec(
    `${url.protocol}//${url.host}${decodeURIComponent(url.pathname)}`,
  )!;
  const form = url.protocol === 'https:' ? folder : link.split('?')[0];

  switch (`${form} ${Object.keys(query)}`) {
    case 'kakaomap://roadView p':
      return {at: pair(query.p)};
    case 'https://map.kakao.com/link/roadview/ ':
      return {at: pair(last)};
    case 'nmap://place lat,lng,name,appname':
      return {at: pair(`${query.lat},${query.lng}`), text: query.name};
    case 'https://map.naver.com/ lng,lat,title':
      return {at: pair(`${query.lat},${query.lng}`), text: query.title};
    case 'https://www.google.com/maps/ api,map_action,viewpoint':
      return {at: pair(query.viewpoint)};
    case 'kakaomap://search q':
      return {text: query.q};
    case 'nmap://search query,appname':
    case 'https://www.google.com/maps/search/ api,query':
      return {text: query.query};
    case 'https://map.kakao.com/link/search/ ':
    case 'https://map.naver.com/p/search/ ':
      return {text: last.split(',')[0]};
    default:
      throw new Error(`Unknown form: ${link}`);
  }
}

/** A project's links of one kind, read back: Kakao's, Naver's, then Google's. */
export function readLinks(project: Project, kind: 'position' | 'search') {
  return PROVIDERS.flatMap(provider => {
    const {app, web} = siteLinks(project, provider, APP_ID)[kind] ?? {};
    return [app, web].flatMap(link => (link ? read(link) : []));
  });
}

/** What the five position links should say. Only Naver's carry a name. */
export function positionsOf({lat, lng}: Project, text: string) {
  const at = [lat, lng];
  return [{at}, {at}, {at, text}, {at, text}, {at}];
}
