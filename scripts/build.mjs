// npm run build [-- web|server]
import { buildServer, buildWeb } from './builds.mjs';
import { installPackages } from './install.mjs';
import { chosenFrom } from './run.mjs';

const builds = chosenFrom({ web: buildWeb, server: buildServer });
installPackages();
for (const build of builds) build();
