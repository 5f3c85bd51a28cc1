const bestOf = (paths) => paths.reduce((a, b) => (b.score > a.score ? b : a), paths[0]);

const makePath = (score, previous, way, option) => ({ score, previous, way, option });

/**
 * One option or none from each list, for the highest total with nothing used twice (Viterbi's method).
 * An option is `{ score, from, to, way }`: the stretch it uses, and 1 when the label comes first or -1 when the value does.
 * Each change of way costs `turnCost`, and `leaning` favours one way, to break ties.
 */
export function choose(optionLists, { turnCost, leaning }) {
  let paths = [makePath(0, undefined, 0)];
  for (const options of optionLists) {
    const next = options.map((option) => {
      let chosen = makePath(-Infinity, paths[0], option.way, option);
      for (const previous of paths) {
        if (previous.option && previous.option.to >= option.from) continue;
        const turn = previous.way === -option.way ? turnCost : 0;
        const score = previous.score + option.score + leaning * option.way - turn;
        if (score > chosen.score) chosen = makePath(score, previous, option.way, option);
      }
      return chosen;
    });
    // Taking no option keeps the way that the path had.
    for (const way of [1, -1, 0]) {
      const previous = bestOf(paths.filter((path) => path.way === way));
      if (previous) next.push(makePath(previous.score, previous, way));
    }
    paths = next;
  }
  const chosen = [];
  for (let path = bestOf(paths); path.previous; path = path.previous) chosen.push(path.option);
  return chosen.reverse();
}
