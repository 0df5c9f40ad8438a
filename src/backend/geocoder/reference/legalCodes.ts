import {readTable} from '../../files/table';
import {type Gazetteer, isTown} from '../places/gazetteer';
import {addLegalCodes, type LegalCode} from '../places/renames';
import {districtOfRow} from './boundaries';

const SHAPE = {
  columns: {
    code: ['법정동코드'],
    sido: ['시도명'],
    sigungu: ['시군구명'],
    dong: ['읍면동명'],
    ri: ['리명', '동리명'],
    created: ['생성일자'],
    abolished: ['삭제일자', '말소일자'],
    previousCode: ['과거법정동코드'],
  },
  required: ['code', 'sigungu', 'dong', 'ri', 'abolished'],
} as const;

export async function readLegalCodes(
  path: string,
  gazetteer: Gazetteer,
): Promise<void> {
  const codes: LegalCode[] = [];
  for (const row of await readTable(path, SHAPE)) {
    const sigungu = districtOfRow(row.sido, row.sigungu);
    if (!sigungu || !row.dong) continue;
    if (isTown(row.dong)) gazetteer.townsByName.add(row.dong, sigungu.district);
    if (isTown(row.dong) && !row.ri) continue;
    const {code, created, abolished, previousCode} = row;
    const fullName = `${row.dong} ${row.ri}`.trim();
    codes.push({...sigungu, code, fullName, created, abolished, previousCode});
  }
  addLegalCodes(gazetteer, codes);
}
