const SLACK = 0.01;

const itemsCarrying = (row, id) =>
  row.items.filter(item => item.token?.conceptIds.includes(id));

const smallTextSpan = ({token, x}, type) => {
  const ems = Math.max(
    token?.romanizationWidth ?? 0,
    (type.showGlosses && token?.glossWidth) || 0,
  );
  return {
    left: x - (ems * type.smallSize) / 2,
    right: x + (ems * type.smallSize) / 2,
  };
};

const rowFaults = (row, {type, width, height}, fault) => {
  for (const spans of [
    row.items,
    row.items.map(item => smallTextSpan(item, type)),
  ]) {
    spans.forEach((span, index) => {
      fault(index > 0 && span.left <= spans[index - 1].right, 'items touch');
      fault(
        span.left < -SLACK || span.right > width + SLACK,
        'leaves the card',
      );
    });
  }
  fault(row.top < 0 || row.foot > height, 'a row leaves the card');
  row.items.forEach(({token, target, left, right}, index) => {
    const before = row.items[index - 1];
    fault(row.target.height < 44, 'a target is too short');
    fault(
      target.left > left + SLACK || target.left + target.width < right - SLACK,
      'a target misses its item',
    );
    fault(
      before &&
        Math.abs(before.target.left + before.target.width - target.left) >
          SLACK,
      'targets do not meet',
    );
    fault(token?.glued && !before.token, 'a circle splits an elision');
    fault(
      row.lang === 'ja' &&
        token?.conceptIds.length === 0 &&
        before &&
        !before.token &&
        row.items.slice(0, index).some(item => item.token),
      'a circle parts a word from its particle',
    );
  });
};

/** The word or circle that a thread's end touches, if it carries the concept. */
const itemAt = (row, id, {x, y}, side, {circleRadius}) =>
  row.items.find(item =>
    item.token
      ? item.token.conceptIds.includes(id) &&
        y === (side === 'foot' ? item.foot : row.top) &&
        x >= item.left &&
        x <= item.right
      : item.conceptId === id &&
        x === item.x &&
        Math.abs(Math.abs(y - row.middle) - circleRadius) < SLACK,
  );

const bandFaults = (upper, lower, layout, fault) => {
  const links = layout.links.filter(link => link.upperLang === upper.lang);
  fault(links.length !== layout.conceptIds.length, 'a thread is missing');
  const ends = links.map(link => {
    const start = itemAt(upper, link.conceptId, link.from, 'foot', layout.type);
    const end = itemAt(lower, link.conceptId, link.to, 'top', layout.type);
    fault(!start || !end, 'a thread is loose');
    // A word with no gloss lets its thread down between its neighbours' glosses.
    const isUnder = ({left, right}) =>
      link.from.x > left && link.from.x < right;
    fault(
      start &&
        upper.items.some(
          item => item !== start && isUnder(smallTextSpan(item, layout.type)),
        ),
      'a thread runs through a gloss',
    );
    fault(link.dotted !== !(start?.token && end?.token), 'dotted is wrong');
    fault(
      link.bandTop < upper.foot ||
        link.bandFoot > lower.top ||
        link.bend <= 0 ||
        link.bend >= 1,
      'a curve enters a row',
    );
    return {...link, start, end};
  });
  for (const a of ends) {
    for (const b of ends.filter(other => other !== a)) {
      const sharesWord = a.start === b.start || a.end === b.end;
      const order = (a.from.x - b.from.x) * (a.to.x - b.to.x);
      fault(sharesWord && order <= 0, 'landing points overlap or cross');
    }
  }
  return ends;
};

const tieFaults = (row, touched, layout, fault) => {
  for (const id of layout.conceptIds) {
    const carriers = itemsCarrying(row, id);
    const at = x => itemAt(row, id, {x, y: row.top}, 'top', layout.type);
    const ties = layout.ties.filter(
      tie => tie.lang === row.lang && tie.conceptId === id,
    );
    const heads = new Set([
      ...touched
        .filter(each => each.id === id && each.item?.token)
        .map(each => each.item),
      ...ties.map(tie => at(tie.fromX)),
    ]);
    const reached = new Set([...heads, ...ties.map(tie => at(tie.toX))]);
    fault(heads.size > 1, 'a thread is broken within a row');
    fault(
      (layout.rows.length > 1 || carriers.length > 1) &&
        carriers.some(item => !reached.has(item)),
      'a word is off its thread',
    );
  }
};

/** Everything about a layout that would look wrong, as a list of causes. */
export const layoutFaults = layout => {
  const faults = new Set();
  const fault = (isFaulty, cause) => isFaulty && faults.add(cause);
  const {rows} = layout;
  const bands = rows
    .slice(1)
    .map((row, above) => bandFaults(rows[above], row, layout, fault));
  rows.forEach((row, index) => {
    rowFaults(row, layout, fault);
    const touched = [
      ...(bands[index - 1] ?? []).map(link => ({
        id: link.conceptId,
        item: link.end,
      })),
      ...(bands[index] ?? []).map(link => ({
        id: link.conceptId,
        item: link.start,
      })),
    ];
    tieFaults(row, touched, layout, fault);
  });
  return [...faults];
};
