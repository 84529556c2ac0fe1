import { mkdirSync, renameSync, rmSync } from 'node:fs';
import { dirname } from 'node:path';
import Sqlite from 'better-sqlite3';
import { kjvLines } from './kjv.js';
import { webLines } from './web.js';

/** Writes both translations to one SQLite file, which appears only when it is whole. */
export function buildBible(path) {
  const partial = `${path}.partial`;
  mkdirSync(dirname(path), { recursive: true });
  rmSync(partial, { force: true });
  const db = new Sqlite(partial);
  db.exec(`CREATE TABLE lines (
    translation TEXT NOT NULL, verse INTEGER NOT NULL, position INTEGER NOT NULL,
    starts TEXT, text TEXT NOT NULL,
    PRIMARY KEY (translation, verse, position)
  ) WITHOUT ROWID`);
  const insert = db.prepare('INSERT INTO lines VALUES (?, ?, ?, ?, ?)');
  const KJV = kjvLines();
  db.transaction(() => {
    for (const [translation, lines] of Object.entries({ KJV, WEB: webLines(KJV) })) {
      lines.forEach(({ verse, starts, text }, position) =>
        insert.run(translation, verse, position, starts, text),
      );
    }
  })();
  db.exec('VACUUM');
  db.close();
  renameSync(partial, path);
}
