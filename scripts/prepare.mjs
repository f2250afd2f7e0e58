// npm runs this before packing and when installing from a git URL, but also after every install in a checkout.
import { realpathSync } from 'node:fs';
import { buildServer, buildWeb } from './builds.mjs';
import { installPackages } from './install.mjs';
import { ROOT } from './run.mjs';

const command = process.env.npm_command;
const project = process.env.npm_config_local_prefix ?? ROOT;
const isDependencyOfAnother = realpathSync(project) !== realpathSync(ROOT);

if (command === 'pack' || command === 'publish' || isDependencyOfAnother) {
  installPackages();
  buildWeb();
  buildServer();
}
