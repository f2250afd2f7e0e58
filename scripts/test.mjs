// npm test [-- lint|types|unit|app|browser]
import { chromePath } from './browser.mjs';
import { buildServer, buildWeb } from './builds.mjs';
import { installPackages } from './install.mjs';
import { announce, chosenFrom, MOBILE, runTool } from './run.mjs';

const steps = chosenFrom({
  lint() {
    announce('Lint');
    runTool('eslint', ['.', '--max-warnings', '0', '--concurrency', '3']);
  },
  types() {
    announce('Types');
    for (const project of ['core', 'server', 'mobile', 'scripts']) runTool('typescript', ['--project', project]);
  },
  unit() {
    announce('Tests of the rules, the server and the stores');
    runTool('vitest', ['run']);
  },
  app() {
    announce('Tests of the phone adapters and screens');
    runTool('jest', [], { cwd: MOBILE });
  },
  browser() {
    buildWeb();
    buildServer();
    const env = { CHROME_PATH: chromePath() };
    announce('Browser journeys');
    runTool('@playwright/test', ['test'], { env });
  },
});

installPackages();
for (const step of steps) step();
