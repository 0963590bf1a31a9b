import assert from 'node:assert/strict';
import {readSource} from '../../scripts/content/readSource.mjs';

const FILE = 'content/exceptions.yaml';

/**
 * Fails on a doubt that the section does not excuse, and on an exception that
 * excuses nothing, so the list cannot grow stale. A doubt is `{key, detail}`,
 * and its key is the exception's two names joined by a slash.
 */
export const assertExcused = (section, doubts) => {
  const excused = [...readSource('.', FILE).get(section)].flatMap(
    ([group, reasons]) =>
      [...reasons].map(([name, reason]) => {
        assert.ok(reason, `${FILE}: ${group}/${name} needs a reason`);
        return `${group}/${name}`;
      }),
  );
  const faults = [
    ...doubts
      .filter(({key}) => !excused.includes(key))
      .map(({key, detail}) => `${key}: ${detail}`),
    ...excused
      .filter(key => !doubts.some(doubt => doubt.key === key))
      .map(key => `${key}: no longer needed; remove it from ${FILE}`),
  ];
  assert.ok(!faults.length, faults.join('\n'));
};
