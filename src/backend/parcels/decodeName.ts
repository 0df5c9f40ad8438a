import iconv from 'iconv-lite';
import {isUtf8} from 'node:buffer';

/**
 * A dong, lot number or file name. The official files hold CP949 and re-saved
 * ones UTF-8, often with a .cpg that is missing or left over. A dong's name in
 * CP949 is never valid UTF-8, as 동, 리, 가 and 로 are not.
 */
export function decodeName(bytes: Buffer): string {
  return iconv.decode(bytes, isUtf8(bytes) ? 'utf8' : 'cp949').normalize();
}
