import useEntitled from '../../hooks/useEntitled';
import Offer from './Offer';

/** Shows its children once `feature` is unlocked, and the offer until then. It goes inside a scrolling Screen. */
export default function Paywall({ feature, children }) {
  return useEntitled() ? children : <Offer title={`${feature} is part of Pro`} />;
}
