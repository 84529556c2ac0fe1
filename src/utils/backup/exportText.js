/** @import { Content } from '../journal/records.js' */
import capitalize from 'lodash/capitalize.js';
import { passageName } from '../scripture/passage.js';
import { formatDate } from '../journal/dates.js';
import { storedFields } from '../journal/entry.js';
import { shownLinks } from '../journal/links.js';

/** @param {Content} draft */
export function entryAsText(draft) {
  const entry = storedFields(draft);
  const details = {
    Type: capitalize(entry.type),
    Date: formatDate(entry.sermonDate),
    Speaker: entry.speaker,
    Church: entry.church,
    Tags: entry.tags.join(', '),
    Passages: shownLinks(draft.links)
      .map((link) => `${passageName(link)} (${link.translation})`)
      .join('; '),
    Prayer:
      entry.answeredAt && entry.prayerStatus
        ? `Answered ${formatDate(entry.answeredAt)}`
        : capitalize(entry.prayerStatus ?? ''),
  };
  const lines = Object.entries(details).flatMap(([name, value]) =>
    value ? `${name}: ${value}` : [],
  );
  return [entry.title, ...lines, '', entry.body].join('\n');
}

/** @param {Content[]} entries */
export const entriesAsText = (entries) =>
  entries.map((entry) => `${entryAsText(entry)}\n\n${'-'.repeat(40)}\n\n`).join('');
