import { useNavigation } from '@react-navigation/native';
import { makeEntry } from '../../core/import';
import { startChecklist } from '../stores/checklists';
import { startDraft } from '../stores/drafts';
import { keepLink } from '../stores/inbox';

function destinationOf({ findings, problems = [] }) {
  const { shareCode } = findings[0].result;
  const isOneCode = shareCode && findings.every(({ result }) => result.shareCode === shareCode);
  if (isOneCode && problems.length === 0) return ['PasteCode', { code: shareCode }];
  if (findings.length === 1) return ['RecipeEditor', startDraft({ ...findings[0], problems })];
  return ['Checklist', startChecklist({ entries: findings.map((finding, at) => makeEntry(finding, at)), problems })];
}

/** `open({ findings, problems })` shows one recipe's review, one code's preview, or the checklist of several. */
export default function useOpenFindings() {
  const navigation = useNavigation();
  return (outcome, { replace = false } = {}) => {
    navigation[replace ? 'replace' : 'push'](...destinationOf(outcome));
    keepLink(null);
  };
}
