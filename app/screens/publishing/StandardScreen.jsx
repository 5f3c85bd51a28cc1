import { Article } from '../../components';

const STANDARD = {
  'What Verified means': [
    'A curator has shot the recipe on a real Fujifilm X camera and vouches for each point below. The app cannot check this by itself.',
  ],
  'What a curator checks': [
    '1. The recipe loads into a custom slot with nothing left out or rounded, and the camera’s menu shows every value as listed.',
    '2. Frames shot with it, in light like that of its photos, agree with them in colour, contrast and grain.',
    '3. The photos are camera JPEGs, changed by no more than cropping, straightening and resizing.',
    '4. The recipe and its photos are the creator’s own, as far as a search can tell, and the name claims no endorsement.',
  ],
  'Starter recipes': [
    'The recipes that come with the app are not verified, and say so. Their photographs are illustrations, and were not shot with them.',
  ],
  Removal: [
    'Anyone can ask for a removal from a recipe’s page, and a creator can withdraw a recipe at any time. It then leaves Discover with its photos. Copies that people saved stay on their devices, with the maker’s credit.',
  ],
};

export default function StandardScreen() {
  return <Article title="Verification standard" sections={STANDARD} />;
}
