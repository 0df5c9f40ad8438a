import {updatePackage} from '../src/backend/package';
import {makeWork, makeZone} from './makeProject';

// A process for tests to race and kill. Each round counts one up, in two
// datasets and the private state, and prints the number once it is published.
const [outDir = '', rounds] = process.argv.slice(2);
for (let left = Number(rounds); left > 0; left--) {
  await updatePackage({outDir, kind: 'real'}, async data => {
    const round = Number((await data.readState('round')) ?? 0) + 1;
    const name = String(round);
    await data.publish({
      datasets: {
        seoul_renewal: [makeZone({name})],
        seoul_construction: [makeWork({name})],
      },
      state: {round},
    });
    console.log(round);
  });
}
