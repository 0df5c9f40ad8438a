import {createHash} from 'node:crypto';
import {
  existsSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import {join} from 'node:path';

/** Tests, and what tools generate among the sources. */
const NOT_A_SOURCE =
  /^(node_modules|android|ios|maplibre|\.expo|expo-env\.d\.ts)$|\.test\.|\.tsbuildinfo$/;

function filesUnder(path: string): string[] {
  if (!existsSync(path)) return [];
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path)
    .filter(name => !NOT_A_SOURCE.test(name))
    .sort()
    .flatMap(name => filesUnder(join(path, name)));
}

/** Runs `build` unless `stamp` shows that it last succeeded on these inputs. */
export async function buildIfChanged(
  {inputs, stamp}: {inputs: string[]; stamp: string},
  build: () => Promise<void>,
): Promise<void> {
  const hash = createHash('sha256');
  for (const file of inputs.flatMap(filesUnder)) {
    hash.update(`${file}\0`).update(readFileSync(file));
  }
  const digest = hash.digest('hex');
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === digest) return;

  rmSync(stamp, {force: true});
  await build();
  writeFileSync(stamp, digest);
}
