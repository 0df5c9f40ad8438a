import {DAY_MS} from '../../../domain/dates';
import {OperatorError} from '../../errors';
import {dateReader} from '../../files/dates';
import {readTable, type Row} from '../../files/table';
import {sigunguOfRow} from '../address/sigungu';
import {type Gazetteer, isTown} from '../places/gazetteer';
import {addLegalCodes, type LegalCode} from '../places/renames';

/** The Ministry of Land's table has a name in parts; code.go.kr's has it whole. */
const SHAPE = {
  columns: {
    code: ['법정동코드'],
    sido: ['시도명'],
    sigungu: ['시군구명', '법정동명'],
    dong: ['읍면동명', '법정동명'],
    ri: ['리명', '동리명'],
    created: ['생성일자'],
    abolished: ['삭제일자', '말소일자', '폐지여부'],
    previousCode: ['과거법정동코드'],
  },
  required: ['code', 'sigungu', 'dong'],
} as const;

const WHOLE_NAME = /^(\S+) (\S+[시군] \S+구|\S+)(?: (\S+))?(?: (\S+))?$/;

function inParts(row: Row<keyof typeof SHAPE.columns>): typeof row {
  if (!row.dong || row.dong !== row.sigungu) return row;
  const [, sido = '', sigungu = '', dong = '', ri = ''] =
    WHOLE_NAME.exec(row.dong.replace(/\s+/g, ' ')) ?? [];
  return {...row, sido, sigungu, dong, ri};
}

export async function readLegalCodes(
  path: string,
  gazetteer: Gazetteer,
): Promise<void> {
  const codes: LegalCode[] = [];
  const rows = (await readTable(path, SHAPE)).map(inParts);
  const readDate = dateReader(() =>
    rows.flatMap(row => [row.created, row.abolished]),
  );
  // Thousands of rows share a few hundred dates.
  const days = new Map<string, number>();
  const dayOf = (text: string) => {
    if (!days.has(text))
      days.set(text, Date.parse(readDate(text) ?? '') / DAY_MS);
    return days.get(text)!;
  };
  for (const row of rows) {
    const sigungu = sigunguOfRow(row.sido, row.sigungu);
    if (!sigungu || !row.dong) continue;
    if (isTown(row.dong)) gazetteer.townsByName.add(row.dong, sigungu.district);
    if (isTown(row.dong) && !row.ri) continue;
    // A spreadsheet may group the digits. Its 4.11E+09 has lost some.
    const code = row.code.replace(/[.,]0{1,2}$|[,.\s]/g, '');
    if (!/^\d{10}$/.test(code)) {
      throw new OperatorError(
        `Cannot read ${path}: the code in row ${row.line} is not ten digits.`,
      );
    }
    codes.push({
      district: sigungu.district,
      gu: sigungu.gu,
      code,
      fullName: `${row.dong} ${row.ri}`.trim(),
      created: dayOf(row.created),
      abolished: /\d|폐지/.test(row.abolished)
        ? dayOf(row.abolished)
        : undefined,
      previousCode: row.previousCode,
    });
  }
  addLegalCodes(gazetteer, codes);
}
