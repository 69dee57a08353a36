import { runCommand } from '../content/runCommand';
import { BACKEND_STARTERS } from './backend';
import { UNIT_TEST_ADDRESS } from './environment';
import { runNodeProgram } from './runNodeProgram';
import { runWithServers } from './servers/runWithServers';

runCommand(() =>
  runWithServers(UNIT_TEST_ADDRESS, BACKEND_STARTERS, (signal) =>
    runNodeProgram('jest/bin/jest', [...process.argv.slice(2), '--ignoreProjects', 'content'], { signal }),
  ),
);
