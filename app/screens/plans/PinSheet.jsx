import { useState } from 'react';
import { Platform } from 'react-native';
import { PLAN_LIMITS, isKnownZone, readDegrees, readPoint } from '../../../core/light';
import { Button, Grow, Row, Sheet, TextField } from '../../components';
import { HAS_MAP, PinMap } from '../../device/PinMap';
import { pinAt } from './pins';

export const PIN_TITLE = HAS_MAP ? 'Drop a pin' : 'Enter coordinates';

const DEGREES = { keyboardType: Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric', maxLength: 64 };

function pointOf(form) {
  const point = { lat: readDegrees('lat', form.lat), lng: readDegrees('lng', form.lng) };
  return point.lat === null || point.lng === null ? null : point;
}

/** `place` is where the pin starts, if the plan has one yet. */
export default function PinSheet({ place, onPick, onClose }) {
  const [form, setForm] = useState({
    lat: String(place?.lat ?? ''),
    lng: String(place?.lng ?? ''),
    placeName: place?.placeName ?? '',
    timeZone: place?.timeZone ?? '',
  });
  const [tried, setTried] = useState(false);
  const point = pointOf(form);
  const timeZone = form.timeZone.trim();

  // A moved pin takes its new zone, and gives up the name of the place that it left.
  function move(change) {
    const moved = { ...form, ...change };
    const target = pointOf(moved);
    const placeName = form.placeName === place?.placeName ? '' : form.placeName;
    setForm({ ...moved, placeName, timeZone: target ? pinAt(target).timeZone : '' });
  }
  function enterDegrees(axisName, text) {
    // Only a paste is taken for a pair: one that is typed would be parted before its last digits.
    const pasted = text.length > form[axisName].length + 1 || !text.startsWith(form[axisName]) ? readPoint(text) : null;
    move(pasted ? { lat: String(pasted.lat), lng: String(pasted.lng) } : { [axisName]: text });
  }
  function pick() {
    setTried(true);
    if (point && isKnownZone(timeZone)) {
      onPick({ ...point, timeZone, placeName: form.placeName.trim() || pinAt(point).placeName });
    }
  }
  const axis = (name, label, limit) => (
    <Grow>
      <TextField
        {...DEGREES}
        label={label}
        value={form[name]}
        error={tried && readDegrees(name, form[name]) === null && `Enter degrees from −${limit} to ${limit}.`}
        hint={name === 'lat' ? 'South is negative' : 'West is negative'}
        onChangeText={(text) => enterDegrees(name, text)}
      />
    </Grow>
  );

  return (
    <Sheet title={PIN_TITLE} onClose={onClose}>
      {HAS_MAP && (
        <PinMap point={point} onMove={({ lat, lng }) => move({ lat: lat.toFixed(5), lng: lng.toFixed(5) })} />
      )}
      <Row alignItems="flex-start">
        {axis('lat', 'Latitude', 90)}
        {axis('lng', 'Longitude', 180)}
      </Row>
      <TextField
        label="Place name"
        placeholder="Optional"
        value={form.placeName}
        maxLength={PLAN_LIMITS.placeName}
        onChangeText={(placeName) => setForm({ ...form, placeName })}
      />
      <TextField
        label="Time zone"
        value={form.timeZone}
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={64}
        hint="That of the nearest towns. Check it near a border."
        error={tried && point && !isKnownZone(timeZone) && 'Enter a zone that this device knows, such as Europe/Oslo.'}
        onChangeText={(text) => setForm({ ...form, timeZone: text })}
      />
      <Button kind="primary" label="Use this place" onPress={pick} />
    </Sheet>
  );
}
