import { Screen } from '../../components';

export default function LibraryScreen() {
  return <Screen title="Library" />;
}
