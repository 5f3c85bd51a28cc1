import { toShared } from './forms.js';
import { splitMarkId } from './ledger.js';

const MAX_CHANGES = 200;
const MAX_UPLOADS = 20;

/** Each of the account's marks with its `kind`, record `id` and `record`, leaving out what the device cannot read now. */
export const survey = ({ shelves, ledger, accountId }) =>
  ledger.all().flatMap((mark) => {
    const { kind, id } = splitMarkId(mark.id);
    return mark.owner === accountId && shelves[kind]?.isReadable(id)
      ? { mark, kind, id, record: shelves[kind].get(id) }
      : [];
  });

// A photo goes after the recipes, so that its deletion never arrives while a stale recipe still lists it.
const photosLast = (a, b) => (a.kind === 'photo') - (b.kind === 'photo');

/** The next changes to send. `tried` keeps a change that the server will not take from being sent again in this run. */
export async function collectChanges(context, tried) {
  const { print, uploadPhoto } = context;
  const changes = [];
  let uploads = 0;
  for (const { mark, kind, id, record: found } of survey(context).sort(photosLast)) {
    if (changes.length === MAX_CHANGES || uploads === MAX_UPLOADS) break;
    const foundPrint = await print(found);
    const isSettled = foundPrint === mark.print && mark.sent.length === 0;
    const attempt = `${mark.id} ${mark.revision} ${foundPrint}`;
    if (isSettled || (!found && !mark.deleted) || tried.has(attempt)) continue;
    tried.add(attempt);

    const needsUpload = kind === 'photo' && found && mark.print === null;
    const record = needsUpload ? await uploadPhoto(found) : found;
    if (needsUpload && !record) continue;
    if (needsUpload) uploads += 1;
    changes.push({
      kind,
      id,
      baseRevision: mark.revision,
      data: record ? toShared(record) : null,
      print: await print(record),
    });
  }
  return changes;
}
