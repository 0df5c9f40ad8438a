export type PageRequest = {
  service: string;
  format: 'json' | 'xml';
  /** Narrows a service to one work. */
  filter?: string;
  /** Counted from 1. */
  page: number;
};

export type Provider = {
  /** The environment variables for the key and the base address. */
  keyVariable: string;
  urlVariable: string;
  defaultUrl: string;
  /** The part of a page's URL after the base address. It holds the key. */
  path(request: PageRequest, key: string): string;
};

/** The most that either provider gives in one call. */
export const PAGE_SIZE = 1000;

export const CALLS_AT_ONCE = 4;

export const SEOUL_PORTAL: Provider = {
  keyVariable: 'SEOUL_API_KEY',
  urlVariable: 'SEOUL_API_URL',
  defaultUrl: 'http://openapi.seoul.go.kr:8088',
  path({service, format, filter, page}, key) {
    const range = [(page - 1) * PAGE_SIZE + 1, page * PAGE_SIZE];
    return [key, format, service, ...range, ...(filter ? [filter] : [])]
      .map(part => `${encodeURIComponent(part)}/`)
      .join('');
  },
};

export const GYEONGGI_PORTAL: Provider = {
  keyVariable: 'GYEONGGI_API_KEY',
  urlVariable: 'GYEONGGI_API_URL',
  defaultUrl: 'https://openapi.gg.go.kr',
  path({service, format, page}, key) {
    const query = new URLSearchParams({
      KEY: key,
      Type: format,
      pIndex: String(page),
      pSize: String(PAGE_SIZE),
    });
    return `${service}?${query}`;
  },
};
