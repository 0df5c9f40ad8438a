import {assemble, disassemble} from 'es-hangul';

/** What the field holds after each key of the two-set keyboard: ㅇ, 으, 은, 은ㅁ… */
export function keystrokes(text: string): string[] {
  const states: string[] = [];
  let done = '';
  for (const run of text.match(/[가-힣]+|[^]/gu) ?? []) {
    const keys = /[가-힣]/.test(run) ? [...disassemble(run)] : [];
    for (let count = 1; count < keys.length; count++) {
      states.push(done + assemble(keys.slice(0, count)));
    }
    states.push((done += run));
  }
  return states;
}
