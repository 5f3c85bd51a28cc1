const MOST_REMEMBERED = 5000;

/** A collection repeats a few keys and values thousands of times, so each is worked out once. */
export function memoise(compute) {
  const results = new Map();
  return (text) => {
    if (results.has(text)) return results.get(text);
    if (results.size >= MOST_REMEMBERED) results.clear();
    const result = compute(text);
    results.set(text, result);
    return result;
  };
}
