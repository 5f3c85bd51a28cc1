/** A copy of `ids` with `id` added, or taken out when it was there. */
export default function toggled(ids, id) {
  const next = new Set(ids);
  return next.delete(id) ? next : next.add(id);
}
