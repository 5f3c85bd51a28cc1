import { useEffect, useState } from 'react';
import { countFrames, isActive } from '../../../../core/camera';
import { Caption, Grow, Notice, Row, Strong } from '../../../components';

const TICK_MS = 250;

function formatWait(seconds) {
  if (seconds < 60) return `${seconds} s`;
  const minutes = Math.floor(seconds / 60);
  return minutes < 60 ? `${minutes} min ${seconds % 60} s` : `${Math.floor(minutes / 60)} h ${minutes % 60} min`;
}

function Countdown({ to }) {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), TICK_MS);
    return () => clearInterval(timer);
  }, []);
  const seconds = Math.ceil((to - now) / 1000);
  return <Caption figures>{seconds > 0 ? `Next in ${formatWait(seconds)}` : 'Shooting…'}</Caption>;
}

export default function RunCounter({ run }) {
  const { state, nextAt, error } = run;
  const active = isActive(run);
  const count = countFrames(run);
  if (state === 'failed') return <Notice tone="danger" title={`Stopped: ${count}`} text={error} />;
  return (
    <Row>
      <Grow>
        <Strong role="status" figures fontSize={18} tone={active ? 'accent' : undefined}>
          {count}
        </Strong>
      </Grow>
      {active && (nextAt ? <Countdown key={nextAt} to={nextAt} /> : <Caption>Waiting for the camera…</Caption>)}
    </Row>
  );
}
