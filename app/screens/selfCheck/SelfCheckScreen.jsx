import { useEffect, useRef } from 'react';
import { Body, Button, Caption, Column, Screen, Section, attempt } from '../../components';
import ShareCard from '../../components/ShareCard';
import {
  AUTOMATIC_CHECKS,
  PICKER_CHECKS,
  SAMPLE_CODE,
  SAMPLE_RECIPE,
  exportReport,
  runChecks,
  useSelfCheck,
} from '../../stores/selfCheck';
import { space } from '../../theme';
import CheckLine from './CheckLine';

export default function SelfCheckScreen() {
  const { results, isRunning } = useSelfCheck();
  const card = useRef(null);
  const visit = useRef(null);
  useEffect(() => {
    const controller = (visit.current = new AbortController());
    return () => controller.abort();
  }, []);

  const run = (checks) => runChecks(checks, { card: card.current, signal: visit.current.signal });
  const hasResults = Object.values(results).some(Boolean);
  const footer = (
    <>
      <Button kind="primary" label="Run checks" busy={isRunning} onPress={() => run(AUTOMATIC_CHECKS)} />
      <Button label="Export report" disabled={isRunning || !hasResults} onPress={() => attempt(exportReport)} />
    </>
  );
  return (
    <Screen title="Self-check" footer={footer}>
      <Body tone="quiet">
        Tries what the app needs of this device. It changes no recipe and nothing on the camera, and its report holds no
        private data.
      </Body>
      <Column gap={space.xs}>
        {AUTOMATIC_CHECKS.map((check) => (
          <CheckLine key={check.id} check={check} result={results[check.id]} />
        ))}
      </Column>
      <Section title="Maker notes" gap={space.xs}>
        <Caption>Choose a JPEG that came straight from a Fujifilm camera.</Caption>
        {PICKER_CHECKS.map((check) => (
          <CheckLine key={check.id} check={check} result={results[check.id]}>
            <Button
              label="Choose"
              aria-label={`Choose a ${check.label}`}
              disabled={isRunning}
              onPress={() => run([check])}
            />
          </CheckLine>
        ))}
      </Section>
      <Section title="The card for the snapshot">
        <ShareCard ref={card} recipe={SAMPLE_RECIPE} code={SAMPLE_CODE} />
      </Section>
    </Screen>
  );
}
