CREATE TABLE metadata (key TEXT PRIMARY KEY, value TEXT NOT NULL) WITHOUT ROWID;

CREATE TABLE source (
  id INTEGER PRIMARY KEY,
  name TEXT NOT NULL,
  version TEXT NOT NULL,
  credit TEXT NOT NULL,
  licence_name TEXT NOT NULL,
  licence_text TEXT NOT NULL
);

-- Verbatim Ministry of Education text, one sense a line.
CREATE TABLE moe_definition (
  id INTEGER PRIMARY KEY,
  source_id INTEGER NOT NULL REFERENCES source (id),
  senses TEXT NOT NULL
);

-- Readings, lists and script pairs are encoded by src/dictionary/storedText.ts.
CREATE TABLE entry (
  id INTEGER PRIMARY KEY,
  simplified TEXT NOT NULL,
  traditional TEXT, -- NULL if equal to simplified
  pinyin TEXT,
  taiwan_pinyin TEXT,
  jyutping TEXT,
  is_cantonese INTEGER NOT NULL,
  freq INTEGER NOT NULL,
  gloss, -- TEXT or INTEGER; see StoredGloss
  senses TEXT,
  measure_words TEXT,
  definition TEXT,
  moe_definition_id INTEGER REFERENCES moe_definition (id),
  moe_sense_index INTEGER NOT NULL
);
