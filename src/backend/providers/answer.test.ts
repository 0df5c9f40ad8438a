import fc from 'fast-check';
import {expect, test} from 'vitest';

import {answerOf} from '../sample/answers';
import {parseAnswer, ProviderFault} from './answer';

const answers = fc
  .tuple(
    fc.constantFrom('pmisPjtList', 'GenrlimprvBizpropls'),
    fc.constantFrom('json', 'xml'),
    fc.array(
      fc.record({CODE: fc.string(), NAME: fc.string({unit: 'grapheme'})}),
      {minLength: 1},
    ),
  )
  .map(([service, format, rows]) => ({
    rows,
    text: answerOf(service, format, rows),
  }));

test('rows come back from either provider in either format', () => {
  fc.assert(
    fc.property(answers, ({rows, text}) => {
      expect(parseAnswer(text)).toMatchObject({
        total: rows.length,
        grid: [['CODE', 'NAME'], ...rows.map(row => [row.CODE, row.NAME])],
      });
    }),
  );
});

test('an answer cut off anywhere is refused', () => {
  fc.assert(
    fc.property(answers, fc.nat(), ({text}, at) => {
      expect(() =>
        parseAnswer(text.slice(0, at % (text.length - 1))),
      ).toThrow();
    }),
  );
});

test("a row's own field outranks one in a nested node", () => {
  const {grid} = parseAnswer(
    '<L><row><X><A>inner</A><B>b</B></X><A><![CDATA[a&<html>]]></A><X><A>late</A></X></row></L>',
  );
  expect(grid).toEqual([
    ['A', 'B'],
    ['a&<html>', 'b'],
  ]);
});

test.each([
  [
    '<RESULT><CODE>INFO-100</CODE><MESSAGE><![CDATA[키 <script>]]></MESSAGE></RESULT>',
    'key was refused',
  ],
  ['{"RESULT":{"CODE":"ERROR-337"}}', 'daily limit'],
  ['\n<!DOCTYPE html><html><body>차단</body></html>', 'block page'],
  [
    '<!DOCTYPE L [<!ENTITY a "b">]><L><row><A>&a;</A></row></L>',
    'never expanded',
  ],
  ['<a>'.repeat(1000), 'nested too deeply'],
  [`${'{"a":'.repeat(1000)}1${'}'.repeat(1000)}`, 'nested too deeply'],
  ['{"status":"ok"}', 'no rows'],
  ['Service Unavailable', 'neither JSON nor XML'],
])('names the cause of bad answer %#', (text, cause) => {
  expect(() => parseAnswer(text)).toThrow(cause);
});

test("tells the provider's own faults and no data from other errors", () => {
  const result = code => parseAnswer(`{"RESULT":{"CODE":"${code}"}}`);
  expect(() => result('ERROR-601')).toThrow(ProviderFault);
  expect(result('INFO-200').total).toBe(0);
});
