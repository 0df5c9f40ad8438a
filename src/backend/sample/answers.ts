export type Row = Record<string, string | number | null>;

export const SEOUL_SERVICES = [
  'TbSeoulRedevStatus',
  'pmisPjtList',
  'ListOnePMISBizInfo',
  'pmisPjtPhoto',
] as const;

export const GYEONGGI_SERVICES = [
  'GenrlimprvBizpropls',
  'TBGRISSMSCLBSNSM',
] as const;

export type Service = (
  typeof SEOUL_SERVICES | typeof GYEONGGI_SERVICES
)[number];

export type Tables = Record<Service, Row[]>;

export type Format = 'json' | 'xml';

export type Result = {CODE: string; MESSAGE: string};

const SUCCESS: Result = {CODE: 'INFO-000', MESSAGE: '정상 처리되었습니다'};
const XML_HEAD = '<?xml version="1.0" encoding="UTF-8"?>\n';
const ESCAPES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
};

function isGyeonggi(service: Service): boolean {
  return GYEONGGI_SERVICES.some(name => name === service);
}

/** A successful answer, in the envelope of the service's provider. */
export function answerOf(
  service: Service,
  format: Format,
  rows: Row[],
  total = rows.length,
): string {
  const count = {list_total_count: total};
  const version = {api_version: '1.0'};
  if (format === 'json') {
    return JSON.stringify({
      [service]: isGyeonggi(service)
        ? [{head: [count, {RESULT: SUCCESS}, version]}, {row: rows}]
        : {...count, RESULT: SUCCESS, row: rows},
    });
  }
  const status = elements(count) + tag('RESULT', elements(SUCCESS));
  const head = isGyeonggi(service)
    ? tag('head', status + elements(version))
    : status;
  const body = rows.map(row => `\n${tag('row', elements(row))}`).join('');
  const root = service === 'pmisPjtList' ? 'PROJECT_LIST' : service;
  return XML_HEAD + tag(root, head + body);
}

/** An error or "no data", which both providers send without an envelope. */
export function resultOf(format: Format, result: Result): string {
  return format === 'json'
    ? JSON.stringify({RESULT: result})
    : XML_HEAD + tag('RESULT', elements(result));
}

function tag(name: string, content: string): string {
  return `<${name}>${content}</${name}>`;
}

function elements(row: Row): string {
  let xml = '';
  for (const name in row) {
    xml += tag(
      name,
      String(row[name] ?? '').replace(/[&<>]/g, sign => ESCAPES[sign]!),
    );
  }
  return xml;
}
