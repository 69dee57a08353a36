import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { ROOT_DIRECTORY } from '../content/paths';
import { runCommand } from '../content/runCommand';
import { checkAndroidProject } from './prebuild/checkAndroidProject';
import { checkIosProject } from './prebuild/checkIosProject';

const PREBUILD_INPUT_PATHS = ['app.json', 'package.json', 'plugins', 'assets/images', 'assets/sounds'];

// Prebuild edits package.json and writes two directories, so it runs in a temporary copy.
runCommand(async () => {
  const projectDirectory = mkdtempSync(path.join(tmpdir(), 'mangaleya-prebuild-'));
  try {
    for (const inputPath of PREBUILD_INPUT_PATHS) {
      cpSync(path.join(ROOT_DIRECTORY, inputPath), path.join(projectDirectory, inputPath), {
        recursive: true,
      });
    }
    symlinkSync(path.join(ROOT_DIRECTORY, 'node_modules'), path.join(projectDirectory, 'node_modules'));
    execFileSync('npx', ['expo', 'prebuild', '--no-install'], {
      cwd: projectDirectory,
      stdio: ['ignore', 'ignore', 'inherit'],
    });

    await checkAndroidProject(projectDirectory);
    checkIosProject(projectDirectory);
    console.log('both native projects have their widgets, the bell sound and only the expected permissions');
  } finally {
    rmSync(projectDirectory, { recursive: true });
  }
});
