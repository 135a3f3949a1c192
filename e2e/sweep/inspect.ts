/** Runs in the page, so it can use nothing from outside itself. Returns what is hard to read or tap. */
export function inspectLayout() {
  const SLACK = 1.5;
  const faults = new Set();
  const report = (what, element) =>
    faults.add(`${what}: “${(element.ariaLabel ?? element.textContent).trim().slice(0, 40)}”`);

  const root = [...document.querySelectorAll('[aria-modal="true"]')].at(-1) ?? document.body;
  const shown = element =>
    element.checkVisibility({ visibilityProperty: true, opacityProperty: true });
  const all = selector => [...root.querySelectorAll(selector)].filter(shown);
  const scrolls = overflow => overflow === 'auto' || overflow === 'scroll';
  const sticksOut = (inner, outer, [start, end]) =>
    inner[start] < outer[start] - SLACK || inner[end] > outer[end] + SLACK;
  const [ACROSS, DOWN] = [
    ['left', 'right'],
    ['top', 'bottom'],
  ];
  const TARGETS =
    'a, button, input, textarea, select, [role=button], [role=link], [role=tab], [role=radio], [role=checkbox], [role=switch]';

  /** The ink of each line. A line's box also holds leading, which may overlap or be cut harmlessly. */
  function linesOf(node) {
    const range = document.createRange();
    return [...node.data.matchAll(/\S+/g)].flatMap(({ 0: word, index }) => {
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      return [...range.getClientRects()]
        .filter(({ width }) => width > 0)
        .map(({ left, right, top, bottom, height }) => ({
          left,
          right,
          top: top + height / 5,
          bottom: bottom - height / 5,
        }));
    });
  }

  /** Reports text that a box cuts or spills, and returns the area in which it scrolls. */
  function checkBoxes(element, lines) {
    let area;
    for (let box = element; box; box = box.parentElement) {
      const style = getComputedStyle(box);
      if (style.display === 'inline' || style.display === 'contents') continue;
      const edges = box.getBoundingClientRect();
      const holds = box === element || box.matches(TARGETS);
      if (scrolls(style.overflowY)) area ??= box;
      const cutAcross =
        (holds || style.overflowX !== 'visible') &&
        lines.some(line => sticksOut(line, edges, ACROSS));
      const cutDown =
        !area &&
        (holds || style.overflowY !== 'visible') &&
        lines.some(line => sticksOut(line, edges, DOWN));
      if (cutAcross || cutDown) report('Clipped text', element);
    }
    return area;
  }

  const texts = [];
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode;
    const element = node.parentElement;
    if (!node.data.trim() || element.matches('textarea, noscript') || !shown(element)) continue;
    const { fontSize, fontFamily } = getComputedStyle(element);
    if (parseFloat(fontSize) < 14 && !fontFamily.includes('ionicons'))
      report('Text under 14', element);
    const lines = linesOf(node);
    if (element.closest('[role=tab]') && lines.length > 1) report('Broken tab label', element);
    texts.push({
      element,
      lines,
      area: checkBoxes(element, lines),
      edges: element.getBoundingClientRect(),
    });
  }

  const meet = (a, b) =>
    a.left < b.right - SLACK &&
    b.left < a.right - SLACK &&
    a.top < b.bottom - SLACK &&
    b.top < a.bottom - SLACK;
  for (const [at, one] of texts.entries()) {
    for (const other of texts.slice(at + 1)) {
      const near = one.area === other.area && meet(one.edges, other.edges);
      if (near && one.lines.some(line => other.lines.some(that => meet(line, that)))) {
        report(`Overlapping “${other.element.textContent.slice(0, 20)}”`, one.element);
      }
    }
  }

  for (const target of all(TARGETS)) {
    const { width, height } = target.getBoundingClientRect();
    const insideText = getComputedStyle(target).display === 'inline';
    if (!insideText && Math.min(width, height) < 47.5) report('Target under 48', target);
    // The pinned message box stops growing on purpose, and scrolls.
    const grows = target.matches('textarea') && getComputedStyle(target).maxHeight === 'none';
    if (grows && target.scrollHeight > target.clientHeight + 2) report('Clipped field', target);
  }

  const areas = all('div').filter(box => scrolls(getComputedStyle(box).overflowY));
  for (const box of [document.body, ...areas]) {
    if (box.scrollWidth > box.clientWidth + SLACK) report('Sideways scrolling', box);
  }
  const tallest = areas.sort((a, b) => b.scrollHeight - a.scrollHeight)[0];
  if (
    tallest?.scrollHeight > tallest?.clientHeight + SLACK &&
    tallest.clientHeight < innerHeight / 4
  ) {
    report('Too little room to scroll', tallest);
  }
  return [...faults];
}

/** Runs in the page. Scrolls what is in front to a part of its length; false if it does not scroll. */
export function scrollFront(part) {
  const root = [...document.querySelectorAll('[aria-modal="true"]')].at(-1) ?? document.body;
  const [area] = [...root.querySelectorAll('div')]
    .filter(
      box =>
        /auto|scroll/.test(getComputedStyle(box).overflowY) &&
        box.checkVisibility({ visibilityProperty: true }),
    )
    .sort((a, b) => b.scrollHeight - a.scrollHeight);
  if (area) area.scrollTop = part * (area.scrollHeight - area.clientHeight);
  return area?.scrollHeight > area?.clientHeight;
}

/** Runs in the page. Resolves once nothing has moved, resized or changed for a few frames. */
export async function stillness() {
  await document.fonts.ready;
  const frame = () => new Promise(requestAnimationFrame);
  const shape = () =>
    [...document.querySelectorAll('[dir]')]
      .map(each => Object.values(each.getBoundingClientRect().toJSON()))
      .join();
  for (let [last, calm, frames] = ['', 0, 0]; calm < 4 && frames < 300; frames++) {
    await frame();
    const now = shape();
    [last, calm] = [now, now === last ? calm + 1 : 0];
  }
}
