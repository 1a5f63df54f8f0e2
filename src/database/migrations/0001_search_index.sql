CREATE TABLE search_records (id INTEGER PRIMARY KEY, record_id TEXT NOT NULL UNIQUE);
--> statement-breakpoint
-- The default tokenizer splits Devanagari words at vowel signs, so marks (M*) are token characters.
CREATE VIRTUAL TABLE search_index USING fts5(
  body, scope,
  content = '', contentless_delete = 1, prefix = '1 2 3',
  tokenize = "unicode61 categories 'L* N* Co M*'"
);
--> statement-breakpoint
-- Work files and item titles again, so that finding them never reads the postings of long texts.
CREATE VIRTUAL TABLE search_headings USING fts5(
  body, scope,
  content = '', contentless_delete = 1, prefix = '1 2 3',
  tokenize = "unicode61 categories 'L* N* Co M*'"
);
