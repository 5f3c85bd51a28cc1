import { useEffect, useState } from 'react';
import { withPages, withText } from '../../../core/import';
import { confirmDiscard, notify } from '../../components';
import useLeaveGuard from '../../hooks/useLeaveGuard';
import useOpenFindings from '../../hooks/useOpenFindings';
import { reviseDraft, useDraft } from '../../stores/drafts';
import { keepLink } from '../../stores/inbox';
import { getPreference, setPreference } from '../../stores/preferences';
import PictureScan from './PictureScan';
import TextScan from './TextScan';
import usePictureScan from './usePictureScan';
import useTextScan from './useTextScan';
import WayBar, { WAYS } from './WayBar';

const lastWay = () => getPreference('scanWay') ?? 'camera';

// The way is already showing, so a failure to remember it is not the user's concern.
const rememberWay = (way) => way === lastWay() || setPreference('scanWay', way).catch(() => {});

/** The ways that can continue a draft: more of what it was read from. */
const waysFor = (draft) => WAYS.filter(({ id }) => !draft || (id === 'text') === (draft.pages.length === 0));

/** With the route's `addTo`, what is read continues that draft. */
export default function ScanScreen({ navigation, route, startWay }) {
  const draft = useDraft(route.params?.addTo);
  const ways = waysFor(draft);
  const [way, setWay] = useState(() => ways.find(({ id }) => id === (startWay ?? lastWay()))?.id ?? ways.at(-1).id);
  const open = useOpenFindings();

  function continueDraft(revised) {
    reviseDraft(draft.id, revised);
    guard.release();
    const isNew = (id) => revised.result.values[id] !== draft.result.values[id];
    notify(Object.keys(revised.result.values).some(isNew) ? 'Page added' : 'Page added. It states nothing new.');
    navigation.goBack();
  }

  const pictureScan = usePictureScan({
    earlier: draft?.pages.length ?? 0,
    onFound: open,
    onPages: draft && ((pages) => continueDraft(withPages(draft, pages))),
  });
  const textScan = useTextScan({
    onFound(outcome) {
      rememberWay('text');
      open(outcome);
    },
    onText: draft && ((text) => continueDraft(withText(draft, text))),
  });
  const guard = useLeaveGuard(textScan.isUnread, confirmDiscard);
  useEffect(() => () => keepLink(null), []);

  function choose(next) {
    setWay(next);
    rememberWay(next);
    if (next === 'screenshots') pictureScan.pick();
  }

  const isBusy = Boolean(pictureScan.progress ?? textScan.progress);
  const frame = {
    title: draft ? 'Add a page' : 'Scan a recipe',
    wayBar: ways.length > 1 && <WayBar ways={ways} way={way} disabled={isBusy} onChoose={choose} />,
  };
  if (way === 'text') return <TextScan {...frame} scan={textScan} />;
  const onPaste = !draft && (() => choose('text'));
  return <PictureScan {...frame} scan={pictureScan} usesCamera={way === 'camera'} onPaste={onPaste} />;
}
