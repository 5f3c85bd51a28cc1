import { useRef, useState } from 'react';
import { Body, FieldNote, Icon, Pill, Row, Section, Wrap } from '../../components';
import { currentPoint } from '../../device/location';
import useTask from '../../hooks/useTask';
import { colors, space } from '../../theme';
import PinSheet, { PIN_TITLE } from './PinSheet';
import PlaceSearchSheet from './PlaceSearchSheet';
import { placeHere } from './pins';

export default function PlaceField({ place, error, onChange }) {
  const [open, setOpen] = useState(null);
  const [wantsLocation, setWantsLocation] = useState(false);
  const locating = useTask();
  // A browser waits for ever on a question that is not answered, so a place that is picked meanwhile wins.
  const pickCount = useRef(0);
  const isLocating = wantsLocation && locating.busy;
  const close = () => setOpen(null);
  function pick(picked) {
    pickCount.current++;
    onChange(picked);
    setWantsLocation(false);
    close();
  }
  function locate() {
    setWantsLocation(true);
    const picksBefore = pickCount.current;
    locating.run(async () => {
      const here = placeHere(await currentPoint());
      if (pickCount.current === picksBefore) onChange(here);
    });
  }
  return (
    <Section title="Place" gap={space.sm}>
      {place && (
        <Row>
          <Icon name="location" color={colors.accent} />
          <Body fontSize={17}>{place.placeName}</Body>
        </Row>
      )}
      <Wrap rowGap={0}>
        <Pill role="button" icon="search-outline" label="Search" onPress={() => setOpen('search')} />
        <Pill
          role="button"
          icon="navigate-outline"
          label={isLocating ? 'Locating…' : 'Current location'}
          disabled={isLocating}
          onPress={locate}
        />
        <Pill role="button" icon="pin-outline" label={PIN_TITLE} onPress={() => setOpen('pin')} />
      </Wrap>
      <FieldNote error={(wantsLocation && locating.error?.message) || error} />
      {open === 'search' && <PlaceSearchSheet onPick={pick} onClose={close} />}
      {open === 'pin' && <PinSheet place={place} onPick={pick} onClose={close} />}
    </Section>
  );
}
