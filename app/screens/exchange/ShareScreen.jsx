import SharePalette from './SharePalette';
import ShareRecipe from './ShareRecipe';

export default function ShareScreen({ route }) {
  const { id, paletteId } = route.params ?? {};
  return paletteId ? <SharePalette id={paletteId} /> : <ShareRecipe key={id} id={id} />;
}
