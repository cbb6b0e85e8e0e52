import {listSourceFiles} from '../../../scripts/dictionary/downloads/manifest';
import {ensureDictionary} from '../../../scripts/dictionary/ensureDictionary';
import {computeVersion} from '../../../scripts/dictionary/version';
import {createTemporaryDirectory} from './fixtures';

describe('ensureDictionary', () => {
  test('skips the build when the version file is current', async () => {
    const version = computeVersion(false);
    const report = await ensureDictionary({
      downloadsDirectory: createTemporaryDirectory(),
      outputDirectory: createTemporaryDirectory({
        'dictionary.sqlite': '',
        'dictionary.version': version,
      }),
      requireDownloads: false,
    });

    expect(report).toBe(`Dictionary ${version} is up to date.`);
  });

  test.each([
    ['missing', [], /sources are missing .* "npm run dictionary:download"/],
    [
      'corrupt',
      listSourceFiles(),
      /Checksum mismatch .* "npm run dictionary:download"/,
    ],
  ])(
    'names the remedy when required downloads are %s',
    async (_, files, expectedMessage) => {
      const emptyFiles = Object.fromEntries(files.map(file => [file.path, '']));

      await expect(
        ensureDictionary({
          downloadsDirectory: createTemporaryDirectory(emptyFiles),
          outputDirectory: createTemporaryDirectory(),
          requireDownloads: true,
        }),
      ).rejects.toThrow(expectedMessage);
    },
  );
});

describe('computeVersion', () => {
  const INPUT_PATHS = [
    'data/definitions/a.tsv',
    'scripts/dictionary/downloads/checksums.sha256',
    'scripts/engine/tables.ts',
    'src/dictionary/queries.ts',
    'src/text/engine/segmentation.ts',
  ];

  function hashProject(changedFiles: Record<string, string> = {}): string {
    const files = Object.fromEntries(
      INPUT_PATHS.map(path => [path, 'original']),
    );
    return computeVersion(
      false,
      createTemporaryDirectory({...files, ...changedFiles}),
    );
  }

  test('is 12 hex digits', () => {
    expect(hashProject()).toMatch(/^[\da-f]{12}$/);
  });

  test('ignores the location of the project and files that are not inputs', () => {
    expect(
      hashProject({'src/screens/Reader.tsx': 'new', 'data/.DS_Store': 'new'}),
    ).toBe(hashProject());
  });

  test.each(INPUT_PATHS)('changes with %s', path => {
    expect(hashProject({[path]: 'edited'})).not.toBe(hashProject());
  });

  test('changes when the downloads arrive', () => {
    expect(computeVersion(true)).not.toBe(computeVersion(false));
  });
});
