import { Image } from 'expo-image';
import { Mount } from './Picture.styles';

const FILL = { width: '100%', height: '100%' };

/** A 3:2 frame that shows the whole picture, or its children while there is none. */
export default function Picture({ uri, label = '', children, ...rest }) {
  return (
    <Mount {...rest}>
      {uri ? (
        <Image
          source={{ uri }}
          recyclingKey={uri}
          cachePolicy="none"
          accessibilityLabel={label}
          alt={label}
          contentFit="contain"
          style={FILL}
        />
      ) : (
        children
      )}
    </Mount>
  );
}
