import { useIsFocused } from '@react-navigation/native';
import { View } from '@tamagui/core';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Platform } from 'react-native';
import {
  Body,
  Button,
  Caption,
  Column,
  FilmBox,
  Grow,
  Heading,
  Icon,
  Notice,
  Problems,
  ProgressBar,
  Row,
  Screen,
  attempt,
} from '../../components';
import { pickFiles } from '../../device/scratchFiles';
import useOpenFindings from '../../hooks/useOpenFindings';
import useReading from '../../hooks/useReading';
import { keepLink, watchArrivals } from '../../stores/inbox';
import { colors, space } from '../../theme';
import { Print, Stage } from './Import.styles';

const PRINTS = [
  { label: 'CSV', baseSim: 'classicChrome', icon: 'grid-outline', rotate: '-9deg', marginTop: space.md },
  { label: 'FP1', baseSim: 'velvia', icon: 'options-outline', rotate: '0deg' },
  { label: 'PNG', baseSim: 'nostalgicNeg', icon: 'image-outline', rotate: '9deg', marginTop: space.md },
];

const KINDS = [
  {
    icon: 'grid-outline',
    label: 'Spreadsheets',
    detail: 'Saved as CSV or TSV, with a row or a column for each recipe',
  },
  { icon: 'document-text-outline', label: 'Notes and exports', detail: 'Text, Markdown, JSON, YAML or XML' },
  { icon: 'options-outline', label: 'X RAW Studio profiles', detail: 'FP1, FP2 and FP3' },
  { icon: 'images-outline', label: 'Screenshots', detail: 'Of a page, another app or a recipe card' },
];

const OTHER_WAY = Platform.OS === 'web' ? 'drop them on this page' : 'share them to this app';

/** What has arrived while `earlier` was still being read joins it. */
const joined = (earlier, later) => ({
  text: [earlier?.text, later.text].filter(Boolean).join('\n\n'),
  link: later.link ?? earlier?.link,
  files: [...(earlier?.files ?? []), ...later.files],
  problems: [...(earlier?.problems ?? []), ...(later.problems ?? [])],
});

export default function ImportScreen({ navigation }) {
  const { progress, read, cancel } = useReading();
  const open = useOpenFindings();
  // Null until something was read and gave no recipe.
  const [problems, setProblems] = useState(null);
  const unfinished = useRef(null);

  async function start(added, { replace }) {
    const sources = joined(unfinished.current, added);
    unfinished.current = sources;
    setProblems(null);
    const outcome = await read(sources);
    if (!outcome) return;
    unfinished.current = null;
    // A browser shows a scanned picture from its file.
    const shown = new Set(outcome.pages.map(({ picture }) => picture.uri));
    for (const file of sources.files) if (!shown.has(file.uri)) file.discard();
    const allProblems = [...sources.problems, ...outcome.problems];
    if (outcome.findings.length > 0) return open({ ...outcome, problems: allProblems }, { replace });
    const isOnlyLink = outcome.link && sources.text && sources.files.length === 0;
    if (!isOnlyLink || allProblems.some(({ kind }) => kind !== 'noRecipe')) return setProblems(allProblems);
    keepLink(outcome.link);
    navigation.popTo('ScanText');
  }

  const isFocused = useIsFocused();
  const startArrival = useEffectEvent((arrival) => start(arrival, { replace: true }));
  useEffect(() => (isFocused ? watchArrivals((arrival) => startArrival(arrival)) : undefined), [isFocused]);

  async function choose() {
    const files = await attempt(pickFiles);
    if (files?.length > 0) await start({ files }, { replace: false });
  }

  function stop() {
    unfinished.current = null;
    cancel();
  }

  const footer = progress ? (
    <>
      <ProgressBar label={progress.label} value={progress.value} />
      <Button label="Cancel" onPress={stop} />
    </>
  ) : (
    <Button kind="primary" icon="folder-open-outline" label="Choose files" onPress={choose} />
  );
  return (
    <Screen title="Import" footer={footer}>
      {problems?.length === 0 && (
        <Notice
          tone="warning"
          title="Nothing arrived"
          text="The other app handed nothing over. Choose the file here."
        />
      )}
      {problems?.length > 0 && <Problems tone="danger" title="Nothing was imported" problems={problems} />}
      <Stage>
        <Row aria-hidden gap={0} marginBottom={space.sm}>
          {PRINTS.map(({ label, baseSim, icon, ...placement }) => (
            <Print key={label} {...placement}>
              <View height={64} overflow="hidden">
                <FilmBox baseSim={baseSim} label="" width={64}>
                  <View position="relative" flex={1} alignItems="center" justifyContent="center">
                    <Icon name={icon} size={26} />
                  </View>
                </FilmBox>
              </View>
              <Caption color={colors.ink} textAlign="center" maxFontSizeMultiplier={1}>
                {label}
              </Caption>
            </Print>
          ))}
        </Row>
        <Heading textAlign="center">Bring in your whole collection</Heading>
        <Body tone="quiet" textAlign="center">
          {`Choose many files at once, or ${OTHER_WAY}. They are read on this device, and you see every recipe before it is saved.`}
        </Body>
      </Stage>
      <Column>
        {KINDS.map(({ icon, label, detail }) => (
          <Row key={label} gap={space.md}>
            <Icon name={icon} color={colors.caption} />
            <Grow>
              <Body>{label}</Body>
              <Caption>{detail}</Caption>
            </Grow>
          </Row>
        ))}
      </Column>
    </Screen>
  );
}
