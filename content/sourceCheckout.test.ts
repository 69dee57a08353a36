import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { resolveSourceDirectory } from './sourceCheckout';

let rootDirectory;
let locations;
let source;

function commitFiles(repositoryDirectory, text) {
  const runGit = (...gitArguments) =>
    execFileSync('git', ['-c', 'user.name=test', '-c', 'user.email=test@example.com', ...gitArguments], {
      cwd: repositoryDirectory,
      encoding: 'utf8',
    });
  mkdirSync(repositoryDirectory, { recursive: true });
  writeFileSync(path.join(repositoryDirectory, 'used.txt'), text);
  writeFileSync(path.join(repositoryDirectory, 'unused.txt'), text);
  runGit('init', '--quiet');
  runGit('add', '.');
  runGit('commit', '--quiet', '--no-gpg-sign', '--message', text);
  return runGit('rev-parse', 'HEAD').trim();
}

beforeEach(() => {
  rootDirectory = mkdtempSync(path.join(tmpdir(), 'source-checkout-'));
  const repositoryDirectory = path.join(rootDirectory, 'owner', 'texts');
  source = {
    repository: 'owner/texts',
    commit: commitFiles(repositoryDirectory, 'pinned'),
    paths: ['used.txt'],
  };
  commitFiles(repositoryDirectory, 'later');
  locations = {
    mirrorDirectory: path.join(rootDirectory, 'mirror'),
    checkoutDirectory: path.join(rootDirectory, 'cache'),
    remoteBaseUrl: pathToFileURL(rootDirectory).href,
    gitOutput: 'ignore',
  };
});

afterEach(() => rmSync(rootDirectory, { recursive: true }));

it('checks out the pinned commit', () => {
  const directory = resolveSourceDirectory(source, locations);

  expect(readFileSync(path.join(directory, 'used.txt'), 'utf8')).toBe('pinned');
});

it('checks out only the listed paths', () => {
  expect(existsSync(path.join(resolveSourceDirectory(source, locations), 'unused.txt'))).toBe(false);
});

it('prefers the mirror', () => {
  const mirrorDirectory = path.join(locations.mirrorDirectory, 'owner+texts');
  commitFiles(mirrorDirectory, 'mirrored');

  expect(resolveSourceDirectory(source, locations)).toBe(mirrorDirectory);
});

it('says how to supply a source that cannot be fetched', () => {
  expect(() => resolveSourceDirectory({ ...source, repository: 'owner/absent' }, locations)).toThrow(
    /Cannot fetch owner\/absent .* copy used\.txt into .*owner\+absent/,
  );
});
