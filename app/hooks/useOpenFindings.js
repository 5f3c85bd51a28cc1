import { useNavigation } from '@react-navigation/native';
import { startDraft } from '../stores/drafts';
import { offerFindings } from '../stores/findings';

/** Opens what a scan found: the editor's review for one recipe, or the chooser for several. */
export default function useOpenFindings() {
  const navigation = useNavigation();
  return (results, pages = []) => {
    if (results.length > 1) navigation.navigate('ScanChoice', offerFindings({ results, pages }));
    else navigation.navigate('RecipeEditor', startDraft({ result: results[0], source: 'scan', pages }));
  };
}
