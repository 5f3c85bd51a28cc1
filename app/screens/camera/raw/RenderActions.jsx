import { Button, Grow, Notice, Row, notify } from '../../../components';
import useTask from '../../../hooks/useTask';
import { attachRender, exportRender, keepRender } from '../../../stores/renders';

const ACTIONS = [
  { label: 'Keep', perform: keepRender, done: 'Kept in the app' },
  { label: 'Export', perform: exportRender },
  { label: 'Attach', hint: 'Attach to recipe', perform: attachRender, done: 'Added to the recipe’s photos' },
];

/** Keep, export or attach the chosen `results`. `onDone(result)` follows each, so that a retry repeats none. */
export default function RenderActions({ results, onDone }) {
  const task = useTask();
  async function act({ perform, done }) {
    for (const result of results) {
      await perform(result);
      onDone?.(result);
    }
    if (done) notify(done);
  }
  return (
    <>
      {task.error && <Notice tone="danger" text={task.error.message} />}
      <Row>
        {ACTIONS.map((action) => (
          <Grow key={action.label}>
            <Button
              label={action.label}
              aria-label={action.hint}
              paddingHorizontal={0}
              disabled={task.busy || results.length === 0}
              onPress={() => task.run(() => act(action))}
            />
          </Grow>
        ))}
      </Row>
    </>
  );
}
