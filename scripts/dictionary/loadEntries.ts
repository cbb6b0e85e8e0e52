import {findDownloads} from './downloads/manifest';
import {buildEntries} from './entries/buildEntries';
import {
  createCcCantoEntries,
  createGlossaryEntries,
} from './entries/cantoneseEntries';
import {createCedictEntries} from './entries/cedictEntries';
import {createCharacterEntries} from './entries/characterEntries';
import {createJyutpingComposer} from './readings/jyutping';
import {loadCcCantoRows} from './sources/ccCanto';
import {loadUnihan} from './sources/unihan';
import type {BuiltEntry} from './types';

/** Returns every entry. A null `downloadsDirectory` leaves out CC-Canto and Unihan. */
export function loadEntries(
  downloadsDirectory: string | null = findDownloads(),
): BuiltEntry[] {
  const unihan = loadUnihan(downloadsDirectory);
  const composeJyutping = createJyutpingComposer(unihan);
  const cedictEntries = createCedictEntries(composeJyutping);
  const wordEntries = [...cedictEntries, ...createGlossaryEntries()];
  const ccCantoEntries = downloadsDirectory
    ? createCcCantoEntries(loadCcCantoRows(downloadsDirectory), wordEntries)
    : [];
  return buildEntries([
    ...wordEntries,
    ...ccCantoEntries,
    ...createCharacterEntries(cedictEntries, unihan, composeJyutping),
  ]);
}
