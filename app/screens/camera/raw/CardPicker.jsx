import { FlashList } from '@shopify/flash-list';
import { useEffect, useState } from 'react';
import { Button, Column, EmptyState, Notice, ProgressBar, Sheet } from '../../../components';
import useTask from '../../../hooks/useTask';
import { useConnection } from '../../../stores/cameraManager';
import { copyRawFromCard, listCard } from '../../../stores/raw';
import { useCurrentCamera } from '../../../stores/cameras';
import { space } from '../../../theme';
import UsbPrompt from '../UsbPrompt';
import CardRow from './CardRow';

const LIST_PADDING = { paddingHorizontal: space.lg };

function CardFiles({ onCopied, onRetry }) {
  const [card, setCard] = useState({ raws: null, fraction: 0, error: null });
  const [copied, setCopied] = useState(0);
  const copy = useTask();

  useEffect(() => {
    const controller = new AbortController();
    const onProgress = (fraction) => setCard({ raws: null, fraction });
    listCard({ signal: controller.signal, onProgress }).then(
      (raws) => setCard({ raws }),
      (error) => controller.signal.aborted || setCard({ error }),
    );
    return () => controller.abort();
  }, []);

  const error = copy.error ?? card.error;
  if (error || copy.busy || !card.raws) {
    return (
      <Column padding={space.lg}>
        {error ? (
          <Notice tone="danger" text={error.message}>
            <Button label="Try again" onPress={onRetry} />
          </Notice>
        ) : (
          <ProgressBar
            label={copy.busy ? 'Copying the RAW file…' : 'Reading the card…'}
            value={copy.busy ? copied : card.fraction}
          />
        )}
      </Column>
    );
  }
  const pick = (raw) => copy.run(() => copyRawFromCard(raw, setCopied).then(onCopied));
  return (
    <FlashList
      data={card.raws}
      renderItem={({ item }) => <CardRow raw={item} onPress={() => pick(item)} />}
      keyExtractor={({ handle }) => String(handle)}
      contentContainerStyle={LIST_PADDING}
      ListEmptyComponent={
        <EmptyState title="No RAW files on the card" text="Set IMAGE QUALITY to include RAW, and take a picture." />
      }
    />
  );
}

/** The conversion mode cannot see the card, so the file is first copied to the phone in the card reader mode. */
export default function CardPicker({ onClose }) {
  const { card } = useConnection(useCurrentCamera()).can;
  const isReader = card.isReady;
  const [attempt, setAttempt] = useState(0);
  return (
    <Sheet title="RAW files on the card" scroll={!isReader} onClose={onClose}>
      <UsbPrompt capability={card} reason="The card shows only in the card reader mode." />
      {isReader && <CardFiles key={attempt} onCopied={onClose} onRetry={() => setAttempt(attempt + 1)} />}
    </Sheet>
  );
}
