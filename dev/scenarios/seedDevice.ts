import type {SqlDatabase, SqlStatement} from '../../src/services/types';
import {createAnnotationRepository} from '../../src/storage/annotationRepository';
import {openPassageDatabase} from '../../src/storage/passageDatabase';
import {createPassageRepository} from '../../src/storage/passageRepository';
import {DEFAULT_SETTINGS, saveSettings} from '../../src/storage/settings';
import type {FakeDevice} from '../device/fakeDevice';
import {SAMPLE_PICTURES} from '../pictures/samplePictures';
import type {Seed, SeedPassage} from './types';

const DAY_MS = 24 * 60 * 60 * 1000;

async function seedPassage(
  device: FakeDevice,
  database: SqlDatabase,
  passage: SeedPassage,
): Promise<void> {
  const {
    title,
    text,
    picture,
    source = 'paste',
    pronunciation = 'mandarin',
  } = passage;
  const {ageInDays = 0, layers = {}, isAllRevealed = false, position} = passage;
  const passages = createPassageRepository(database);
  let imageFileName = null;
  if (picture) {
    imageFileName = `image-${picture}.svg`;
    device.files.set(
      imageFileName,
      new TextEncoder().encode(SAMPLE_PICTURES[picture].svg),
    );
  }
  const passageId = await passages.createPassage({
    title,
    text,
    source,
    pronunciation,
    imageFileName,
  });
  const tapStates = Object.entries(layers).map(([word, layer]) => ({
    start: text.indexOf(word),
    layer,
  }));
  await createAnnotationRepository(database).replaceLayers(passageId, {
    isAllRevealed,
    tapStates,
  });
  if (position) {
    await passages.setReadingPosition(passageId, position);
  }
  await database.executeTransaction([
    {
      sql: 'UPDATE passage SET opened_at = ? WHERE id = ?',
      params: [Date.now() - ageInDays * DAY_MS, passageId],
    },
  ]);
}

export async function seedDevice(
  device: FakeDevice,
  {passages, settings, configureDevice}: Seed,
): Promise<void> {
  if (settings) {
    await saveSettings(device.services.keyValueStore, {
      ...DEFAULT_SETTINGS,
      ...settings,
    });
  }
  if (passages) {
    const database = await openPassageDatabase(device.services);
    // The stand-in exports the whole file after a transaction, so all writes share one.
    const statements: SqlStatement[] = [];
    const recordingDatabase: SqlDatabase = {
      ...database,
      async executeTransaction(newStatements) {
        statements.push(...newStatements);
      },
    };
    for (const passage of [...passages].reverse()) {
      await seedPassage(device, recordingDatabase, passage);
    }
    await database.executeTransaction(statements);
    database.close();
  }
  configureDevice?.(device);
}
