import {once} from 'node:events';
import {readdirSync, readFileSync} from 'node:fs';
import {createServer} from 'node:http';
import type {AddressInfo} from 'node:net';
import {join} from 'node:path';
import {downloadFiles} from '../../../scripts/dictionary/downloads/downloadFiles';
import {
  computeSha256,
  listSourceFiles,
  type SourceFile,
} from '../../../scripts/dictionary/downloads/manifest';
import {createTemporaryDirectory} from './fixtures';

const CONTENT = 'dictionary data';
const PATH = 'source/data.txt';

const server = createServer((request, response) => {
  if (request.url === '/truncated') {
    response.writeHead(200, {'Content-Length': CONTENT.length});
    response.write(CONTENT.slice(0, 4), () => response.destroy());
    return;
  }
  response.statusCode = request.url === '/missing' ? 404 : 200;
  response.end(request.url === '/valid' ? CONTENT : 'other data');
});

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => once(server.close(), 'close'));

function createFile(route: string, path = PATH): SourceFile {
  const {port} = server.address() as AddressInfo;
  return {
    path,
    url: `http://127.0.0.1:${port}${route}`,
    sha256: computeSha256(Buffer.from(CONTENT)),
  };
}

test.each([
  ['downloads a missing file', {}],
  ['replaces a corrupt file', {[PATH]: 'corrupt'}],
])('%s', async (_, existingFiles) => {
  const directory = createTemporaryDirectory(existingFiles);

  await downloadFiles([createFile('/valid')], directory, jest.fn());

  expect(readFileSync(join(directory, PATH), 'utf8')).toBe(CONTENT);
});

test('reports progress after each file', async () => {
  const files = [
    createFile('/valid', 'a/1.txt'),
    createFile('/valid', 'a/2.txt'),
  ];
  const onProgress = jest.fn();

  await downloadFiles(files, createTemporaryDirectory(), onProgress);

  expect(onProgress.mock.calls).toEqual([
    [1, 2],
    [2, 2],
  ]);
});

test('does not download a verified file again', async () => {
  const directory = createTemporaryDirectory({[PATH]: CONTENT});
  const onProgress = jest.fn();

  await downloadFiles([createFile('/missing')], directory, onProgress);

  expect(onProgress).not.toHaveBeenCalled();
});

test.each([
  ['/missing', /Download failed for url=.*missing: HTTP status=404/],
  ['/truncated', /Download failed for url=.*truncated/],
  ['/altered', /Checksum mismatch for url=.*altered/],
])('rejects %s and leaves no file', async (route, expectedMessage) => {
  const directory = createTemporaryDirectory();

  await expect(
    downloadFiles([createFile(route)], directory, jest.fn()),
  ).rejects.toThrow(expectedMessage);
  expect(readdirSync(directory)).toEqual([]);
});

test('pins every source URL to a commit', () => {
  const commits = listSourceFiles().map(
    file => new URL(file.url).pathname.split('/')[3],
  );

  expect([...new Set(commits)]).toEqual(
    Array(4).fill(expect.stringMatching(/^[\da-f]{40}$/)),
  );
});
