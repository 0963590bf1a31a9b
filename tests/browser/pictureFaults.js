/** Runs in the page: what is wrong with the picture as the browser drew it. */
export const pictureFaults = expectedThreads => {
  const faults = [];
  const all = prefix => [
    ...document.querySelectorAll(`[data-testid^="${prefix}"]`),
  ];
  const card = all('stage')[0].getBoundingClientRect();
  const origin = all('picture')[0].getBoundingClientRect();

  const items = [...all('token-'), ...all('gap-')].map(element => {
    // A word's element is its touch target, so each line of text is measured.
    const lines =
      element.children.length && element.textContent
        ? [...element.children]
        : [element];
    const boxOf = line => {
      const range = document.createRange();
      range.selectNodeContents(line);
      const text = range.getBoundingClientRect();
      const lineHeight = parseFloat(getComputedStyle(line).lineHeight);
      return line.textContent
        ? new DOMRect(
            text.x,
            text.y + (text.height - lineHeight) / 2,
            text.width,
            lineHeight,
          )
        : line.getBoundingClientRect();
    };
    return {
      id: element.dataset.testid,
      lang: element.dataset.testid.split('-')[1],
      boxes: lines.map(boxOf),
    };
  });
  const inks = items.flatMap(({id, boxes}) => boxes.map(box => ({id, box})));
  const holds = (box, {x, y}, margin) =>
    x > box.left - margin &&
    x < box.right + margin &&
    y > box.top - margin &&
    y < box.bottom + margin;

  for (const {id, box} of inks) {
    if (box.left < origin.left || box.right > card.right) {
      faults.push(`${id} leaves the card`);
    }
    const overlaps = other =>
      other.id !== id &&
      Math.min(box.right, other.box.right) >
        Math.max(box.left, other.box.left) &&
      Math.min(box.bottom, other.box.bottom) > Math.max(box.top, other.box.top);
    if (inks.some(overlaps)) {
      faults.push(`${id} touches its neighbour`);
    }
  }

  const threads = all('thread-');
  const drawn = threads.map(thread => thread.dataset.testid).sort();
  if (String(drawn) !== String([...expectedThreads].sort())) {
    faults.push(
      `${drawn.length} threads are drawn, and not the ${expectedThreads.length} that are due`,
    );
  }
  for (const thread of threads) {
    const {testid} = thread.dataset;
    const length = thread.getTotalLength();
    const pointAt = share => {
      const {x, y} = thread.getPointAtLength(share * length);
      return {x: x + origin.left, y: y + origin.top};
    };
    const touches = (lang, point) =>
      items.some(
        ({lang: own, boxes}) =>
          own === lang &&
          holds(
            {...boxes[0].toJSON(), bottom: boxes.at(-1).bottom},
            {...point},
            8,
          ) &&
          point.x >= boxes[0].left &&
          point.x <= boxes[0].right,
      );
    const [upper, lower] = testid.split('-').slice(-2);
    if (!touches(upper, pointAt(0)) || !touches(lower, pointAt(1))) {
      faults.push(`${testid} is loose`);
    }
    const shares = [0.05, 0.2, 0.5, 0.8, 0.95];
    if (
      shares
        .map(pointAt)
        .some(point => inks.some(({box}) => holds(box, point, -0.5)))
    ) {
      faults.push(`${testid} runs through text`);
    }
  }
  return faults;
};
