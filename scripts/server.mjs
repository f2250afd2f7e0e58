// npm run server [-- arguments of the server's command line]: the API, with no browser app to build first.
import { buildServer } from './builds.mjs';
import { installPackages } from './install.mjs';
import { serveBuilt } from './serve.mjs';

installPackages();
buildServer();
await serveBuilt({});
