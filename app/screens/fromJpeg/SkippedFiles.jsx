import { useNavigation } from '@react-navigation/native';
import { Button, Notice } from '../../components';
import { countOf, listNames } from './wording';

const WHY_NO_RECIPE =
  'Photo editors and messaging apps drop the camera’s settings, and screenshots never had them. Choose the original from the camera, or scan a picture that shows the recipe in words.';

/** The chosen files that gave no settings. */
export default function SkippedFiles({ batch: { photos, withoutRecipe, unreadable } }) {
  const navigation = useNavigation();
  return (
    <>
      {unreadable.length > 0 && (
        <Notice tone="danger" text={`${listNames(unreadable)} could not be read. Choose again.`} />
      )}
      {withoutRecipe.length > 0 && photos.length > 0 && (
        <Notice text={`No recipe data in ${countOf(withoutRecipe.length, 'file')}: ${listNames(withoutRecipe)}`} />
      )}
      {withoutRecipe.length > 0 && photos.length === 0 && (
        <Notice
          tone="danger"
          title={`No recipe data in ${withoutRecipe.length === 1 ? 'this file' : 'these files'}.`}
          text={WHY_NO_RECIPE}
        >
          <Button icon="scan-outline" label="Scan instead" onPress={() => navigation.replace('Scan')} />
        </Notice>
      )}
    </>
  );
}
