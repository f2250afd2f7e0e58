// A driver in a process of its own, so that the work of making a load is not timed as the server's.
import { stampsToPost, timeCall } from '../../../bench/server/load';
import { signUpAt } from '../support/client';

const url = process.argv[2]!;
const driver = await signUpAt(url);
let wanted = 0;

async function stamp() {
  const times: number[] = [];
  while (times.length < wanted) {
    for (const each of await stampsToPost(url, driver, 4)) times.push(await timeCall(`${url}/stamps`, driver, each));
  }
  process.send!(times);
}

// A count starts a run, and 0 ends the one under way.
process.on('message', (count: number) => {
  wanted = count;
  if (count > 0) void stamp();
});
process.send!('ready');
