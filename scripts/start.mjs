// npm start: from a fresh clone to an address.
import { buildServer, buildWeb } from './builds.mjs';
import { installPackages } from './install.mjs';
import { announce } from './run.mjs';
import { serveBuilt } from './serve.mjs';

installPackages();
buildWeb();
buildServer();
announce('Starting the server');

// The server tells whoever started it when it is ready, as it would a parent process.
process.send ??= (/** @type {{ url: string }} */ { url }) => {
  console.log(`\nDetention Pay is running at ${url}\nPress Ctrl-C to stop it.`);
  return true;
};
await serveBuilt({ LOCAL_BILLING: 'loopback', LOG_LEVEL: 'warn' });
