import {LANDING_SPACE} from '../config/stageMetrics.js';
import {threadItem} from './placeRow.js';

const BEND_STEP = 0.16;
const BEND_RANGE = 0.44;

/**
 * Fans out the threads that meet one side of a word, in the order of where
 * they come from, so that landing adds no crossing.
 */
const landingX = (item, arrivals, conceptId) => {
  const order = arrivals
    .filter(arrival => arrival.item === item)
    .sort((a, b) => a.fromX - b.fromX || a.rank - b.rank);
  const place = order.findIndex(arrival => arrival.conceptId === conceptId);
  const space = Math.min(
    LANDING_SPACE,
    (item.right - item.left) / order.length,
  );
  return item.x + (place - (order.length - 1) / 2) * space;
};

/**
 * Threads that run the same way turn at different heights, the leading one
 * first. A bundle then stays apart where it is nearly level.
 */
const bendOf = (link, band) => {
  const direction = Math.sign(link.to.x - link.from.x);
  const lead = each => direction * (each.from.x + each.to.x);
  const bundle = band.filter(
    each => Math.sign(each.to.x - each.from.x) === direction,
  );
  const ahead = bundle.filter(each => lead(each) > lead(link)).length;
  const step = Math.min(BEND_STEP, BEND_RANGE / bundle.length);
  return direction ? 0.5 + (ahead - (bundle.length - 1) / 2) * step : 0.5;
};

const bandEnds = (upper, lower, conceptIds) =>
  conceptIds.map(conceptId => {
    const start = threadItem(upper, conceptId);
    const end = threadItem(lower, conceptId);
    const rank = start.token?.conceptIds.indexOf(conceptId) ?? 0;
    return {conceptId, start, end, rank};
  });

/** The words that carry a concept without being its head. */
const tiedWords = row =>
  row.items.flatMap(item =>
    (item.token?.conceptIds ?? [])
      .map(conceptId => ({conceptId, item, head: threadItem(row, conceptId)}))
      .filter(({head}) => head !== item),
  );

/** Where each concept meets the top of a row's items. */
const topLandings = (row, ends) => {
  const arrivals = [
    ...ends.map(({conceptId, start, end, rank}) => ({
      conceptId,
      item: end,
      fromX: start.x,
      rank,
    })),
    ...tiedWords(row).map(({conceptId, item, head}) => ({
      conceptId,
      item,
      // An arc comes in low, so it lands outside the threads from above.
      fromX: head.x < item.x ? -Number.MAX_VALUE : Number.MAX_VALUE,
      rank: -head.x,
    })),
  ];
  return (item, conceptId) =>
    arrivals.some(each => each.item === item && each.conceptId === conceptId)
      ? landingX(item, arrivals, conceptId)
      : item.x;
};

const linksBetween = (upper, lower, ends, landOnTop, radius) => {
  const departures = ends.map(({conceptId, start, end, rank}) => ({
    conceptId,
    item: start,
    fromX: end.x,
    rank,
  }));
  const band = ends.map(({conceptId, start, end}) => ({
    conceptId,
    upperLang: upper.lang,
    lowerLang: lower.lang,
    dotted: !start.token || !end.token,
    from: {
      x: landingX(start, departures, conceptId),
      y: start.token ? start.foot : upper.middle + radius,
    },
    to: {
      x: landOnTop(end, conceptId),
      y: end.token ? lower.top : lower.middle - radius,
    },
    bandTop: upper.foot,
    bandFoot: lower.top,
  }));
  return band.map(link => ({...link, bend: bendOf(link, band)}));
};

/** The links between placed rows, and the ties within them. */
export const routeThreads = (rows, conceptIds, type) => {
  const perRow = rows.map((row, index) => {
    const upper = rows[index - 1];
    const ends = upper ? bandEnds(upper, row, conceptIds) : [];
    const landOnTop = topLandings(row, ends);
    return {
      links: linksBetween(upper, row, ends, landOnTop, type.circleRadius),
      ties: tiedWords(row).map(({conceptId, item, head}) => ({
        conceptId,
        lang: row.lang,
        y: row.top,
        fromX: landOnTop(head, conceptId),
        toX: landOnTop(item, conceptId),
      })),
    };
  });
  return {
    links: perRow.flatMap(each => each.links),
    ties: perRow.flatMap(each => each.ties),
  };
};
