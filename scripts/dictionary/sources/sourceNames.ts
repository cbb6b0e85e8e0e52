/** The `name` of each downloaded source in the `source` table. */
export const DOWNLOADED_SOURCE_NAMES = {
  moeConcise: 'MOE Concised Dictionary',
  moeRevised: 'MOE Revised Dictionary',
  ccCanto: 'CC-Canto',
  unihan: 'Unihan',
};
