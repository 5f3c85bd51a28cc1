import { Asset } from 'expo-asset';
import { SAMPLE_CARD } from '../../core/scan/sampleCard';

/** The bundled card as `{ uri, width, height }`. */
export async function loadSampleCard() {
  const { name, type, uri } = Asset.fromModule(require('../../assets/images/sample-card.png'));
  // A fresh Asset, since on Android the module's own counts as downloaded while it is only a resource's name.
  const { localUri } = await new Asset({ name, type, uri }).downloadAsync();
  return { uri: localUri, width: SAMPLE_CARD.width, height: SAMPLE_CARD.height };
}
