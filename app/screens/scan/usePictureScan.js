import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { refusePictures } from '../../../core/scan/limits';
import { recipesOnPages } from '../../../core/scan/pages';
import { SCRIPTS, loadRecogniser, recognisePicture } from '../../device/textRecognition';
import useOpenFindings from '../../hooks/useOpenFindings';

const SCRIPT_HINT =
  SCRIPTS.length > 1
    ? 'For Japanese, Chinese or Korean, choose the script first.'
    : 'In a browser, paste Japanese, Chinese or Korean as text.';

const NO_RECIPE = {
  tone: 'warning',
  title: 'No recipe found',
  text: `Get the settings and their names in the picture, sharp and upright. ${SCRIPT_HINT}`,
};

const LOADING_SHARE = 0.2;

async function recogniseAll(pictures, { script, signal, onProgress }) {
  onProgress({ label: 'Starting the text reader…', value: 0.05, page: 0 });
  await loadRecogniser();
  const pages = [];
  for (const [page, picture] of pictures.entries()) {
    if (signal.aborted) break;
    const label = pictures.length > 1 ? `Reading picture ${page + 1} of ${pictures.length}…` : 'Reading the picture…';
    const report = (done) =>
      onProgress({ label, page, value: LOADING_SHARE + ((1 - LOADING_SHARE) * (page + done)) / pictures.length });
    report(0);
    pages.push(await recognisePicture(picture, { script, onProgress: report }));
  }
  return pages;
}

/** The pictures of one scan, and the reading of them. `problem` holds a Notice's props. */
export default function usePictureScan(script) {
  const navigation = useNavigation();
  const open = useOpenFindings();
  const [pictures, setPictures] = useState([]);
  const [progress, setProgress] = useState(null);
  const [problem, setProblem] = useState(null);
  const reading = useRef(null);
  useEffect(() => () => reading.current?.abort(), []);

  const fail = (error) => setProblem({ tone: 'danger', text: error.message });

  function finish(pages) {
    // The code on one of our own cards is exact, so it wins over the card's words.
    const code = pages.find(({ shareCode }) => shareCode)?.shareCode;
    const results = recipesOnPages(pages);
    if (code) navigation.navigate('PasteCode', { code });
    else if (results.length === 0) return setProblem(NO_RECIPE);
    else
      open(
        results,
        pages.map(({ picture }) => picture),
      );
    setPictures([]);
  }

  async function read(chosen = pictures) {
    reading.current = new AbortController();
    const { signal } = reading.current;
    const unlessCancelled = (act) => (value) => signal.aborted || act(value);
    setProblem(null);
    await recogniseAll(chosen, { script, signal, onProgress: unlessCancelled(setProgress) })
      .then(unlessCancelled(finish))
      .catch(unlessCancelled(fail));
    unlessCancelled(setProgress)(null);
  }

  /** Adds the pictures that `source()` resolves to. Resolves to all of them, or to null when none was added. */
  async function add(source) {
    const added = await source().catch(fail);
    if (!added?.length) return null;
    const all = [...pictures, ...added];
    const refusal = refusePictures(all);
    setProblem(refusal && { tone: 'danger', text: refusal });
    if (refusal) return null;
    setPictures(all);
    return all;
  }

  return {
    pictures,
    progress,
    problem,
    add,
    read,
    remove(index) {
      setProblem(null);
      setPictures(pictures.filter((_, at) => at !== index));
    },
    cancel() {
      reading.current.abort();
      setProgress(null);
    },
  };
}
