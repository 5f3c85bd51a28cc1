const bestOf = (paths) => paths.reduce((a, b) => (b.score > a.score ? b : a));

/**
 * One option or none from each list, for the highest total with nothing used twice (Viterbi's method).
 * An option is `{ score, from, to, way }`: the stretch it uses, and 1 when the label comes first or -1 when the value does.
 * Each change of way costs `turnCost`, and `leaning` favours one way, to break ties.
 */
export function choose(optionLists, { turnCost, leaning }) {
  let paths = [{ score: 0 }];
  for (const options of optionLists) {
    const taken = options.map((option) => {
      let chosen = { score: -Infinity };
      for (const previous of paths) {
        if (previous.option?.to >= option.from) continue;
        const turn = previous.way === -option.way ? turnCost : 0;
        const score = previous.score + option.score + leaning * option.way - turn;
        if (score > chosen.score) chosen = { score, option, previous, way: option.way };
      }
      return chosen;
    });
    const skipped = [1, -1, undefined].flatMap((way) => {
      const sameWay = paths.filter((path) => path.way === way);
      const previous = sameWay.length > 0 && bestOf(sameWay);
      return previous ? { score: previous.score, previous, way } : [];
    });
    paths = [...taken, ...skipped];
  }
  const chosen = [];
  for (let path = bestOf(paths); path.previous; path = path.previous) chosen.push(path.option);
  return chosen.reverse();
}
