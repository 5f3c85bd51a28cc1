import { useEffect, useRef } from 'react';
import { Platform, View } from 'react-native';
import MapView, { Marker } from 'react-native-maps';
import { colors, radius } from '../theme';

/** Apple's map needs no key. Google's crashes the app without one. */
export const HAS_MAP = Platform.OS === 'ios' || Boolean(process.env.EXPO_PUBLIC_ANDROID_MAPS_KEY);

const FRAME = { height: 260, borderRadius: radius.photo, overflow: 'hidden' };
const FILL = { flex: 1 };
const NEARBY = { latitudeDelta: 0.1, longitudeDelta: 0.1 };

/** A map on which a tap or a drag moves the pin at `point`, which is `{ lat, lng }` or null. */
export function PinMap({ point, onMove }) {
  const map = useRef(null);
  const { lat: latitude, lng: longitude } = point ?? {};
  useEffect(() => {
    if (latitude !== undefined) map.current?.animateCamera({ center: { latitude, longitude } });
  }, [latitude, longitude]);

  const move = ({ nativeEvent: { coordinate } }) => onMove({ lat: coordinate.latitude, lng: coordinate.longitude });
  return (
    <View style={FRAME}>
      <MapView
        ref={map}
        style={FILL}
        userInterfaceStyle="dark"
        toolbarEnabled={false}
        initialRegion={point ? { latitude, longitude, ...NEARBY } : undefined}
        onPress={move}
        // On Android a tap on a named place is no press, and those are the places that people choose.
        onPoiClick={move}
      >
        {point && <Marker draggable coordinate={{ latitude, longitude }} pinColor={colors.accent} onDragEnd={move} />}
      </MapView>
    </View>
  );
}
