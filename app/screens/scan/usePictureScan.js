import { useState } from 'react';
import { MAX_PAGES, NOT_A_PICTURE, refusePictures } from '../../../core/scan/limits';
import { pickPictures } from '../../device/pictures';
import { SCRIPTS, loadRecogniser } from '../../device/textRecognition';
import useReading from '../../hooks/useReading';

const SCRIPT_HINT = SCRIPTS.length > 1 ? ' For Japanese, Chinese or Korean, choose the script first.' : '';

const NO_RECIPE = {
  tone: 'warning',
  title: 'No recipe found',
  text: `Get the settings and their names in the picture, sharp and upright.${SCRIPT_HINT}`,
};

const OTHER_SCRIPT = {
  tone: 'warning',
  title: 'This script cannot be read here',
  text: 'A browser reads only Latin letters from pictures. Copy the recipe’s text and paste it: that works in Japanese, Chinese, Korean and Russian too.',
  suggestsText: true,
};

/**
 * The pictures of one scan, and the reading of them. `problem` holds a Notice's props. What was read goes to `onFound`, or
 * with `onPages` the recognised pages go there, to follow the `earlier` ones.
 */
export default function usePictureScan({ earlier, onFound, onPages }) {
  const { progress, read, cancel } = useReading();
  const [pictures, setPictures] = useState([]);
  // The picture on show, or null while the next is being framed.
  const [shown, setShown] = useState(null);
  const [problem, setProblem] = useState(null);
  const room = MAX_PAGES - earlier - pictures.length;

  const fail = (error) => setProblem({ tone: 'danger', text: error.message });

  function finish(outcome) {
    const { findings, problems, pages } = outcome;
    const failure = problems.find(({ kind }) => !kind);
    if (failure && (onPages || findings.length === 0)) return fail(failure);
    if (onPages) return onPages(pages);
    if (findings.length === 0)
      return setProblem(problems.some(({ kind }) => kind === 'script') ? OTHER_SCRIPT : NO_RECIPE);
    onFound(outcome);
    setPictures([]);
    setShown(null);
  }

  async function readAll(chosen = pictures) {
    setProblem(null);
    await read({ pictures: chosen })
      .then((outcome) => outcome && finish(outcome))
      .catch(fail);
  }

  /** Adds the pictures that `source()` resolves to after `kept`. Resolves to all of them, or to null when none was added. */
  async function add(source, kept = pictures) {
    // It starts while the user chooses. A failure shows when the reading tries again.
    loadRecogniser().catch(() => {});
    const added = await source().catch(fail);
    if (!added?.length) return null;
    const all = [...kept, ...added];
    const refusal = refusePictures(all);
    setProblem(refusal && { tone: 'danger', text: refusal });
    if (refusal) return null;
    setPictures(all);
    setShown(all.length - 1);
    return all;
  }

  async function pick(kept = pictures) {
    const choose = () =>
      pickPictures(Math.max(1, MAX_PAGES - earlier - kept.length)).catch((cause) => {
        throw new Error(NOT_A_PICTURE, { cause });
      });
    const all = await add(choose, kept);
    if (all) await readAll(all);
  }

  const page = progress?.page ?? shown;
  const others = pictures.filter((_, at) => at !== page);
  return {
    pictures,
    page,
    room,
    progress,
    problem,
    add,
    cancel,
    show: setShown,
    read: () => readAll(),
    pick: () => pick(),
    replace: () => pick(others),
    remove() {
      setProblem(null);
      setPictures(others);
      setShown(null);
    },
  };
}
