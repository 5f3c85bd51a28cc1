import { useSyncExternalStore } from 'react';
import { Button, EmptyState, Screen } from '../../components';
import { readFragment, watchFragment } from '../../device/links';
import CodePreview from './CodePreview';
import { readPasted } from './readPasted';
import SaveReceived from './SaveReceived';

/** What a shared link holds, for someone who may never have seen the app. */
export default function OpenLinkScreen({ navigation }) {
  const received = readPasted(useSyncExternalStore(watchFragment, readFragment));
  if (!received.recipe && !received.palette) {
    return (
      <Screen title="Shared link">
        <EmptyState
          icon="link-outline"
          title={received.error?.message ?? 'This link holds no code.'}
          text="Ask for the link again, and open all of it."
        >
          <Button label="Paste code" onPress={() => navigation.replace('PasteCode')} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen title={received.recipe ? 'Shared recipe' : 'Shared palette'} footer={<SaveReceived {...received} />}>
      <CodePreview {...received} />
    </Screen>
  );
}
