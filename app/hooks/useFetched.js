import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

/** What `load(key)` resolves to, asked again whenever the screen comes into view. `load` must be a stable function. */
export default function useFetched(load, key) {
  const isFocused = useIsFocused();
  const [round, setRound] = useState(0);
  const [answer, setAnswer] = useState(null);

  useEffect(() => {
    let wanted = isFocused;
    const settle = (change) =>
      wanted && setAnswer((old) => ({ data: old?.key === key ? old?.data : undefined, key, round, ...change }));
    if (wanted)
      load(key).then(
        (data) => settle({ data }),
        (error) => settle({ error }),
      );
    return () => {
      wanted = false;
    };
  }, [load, key, round, isFocused]);

  const current = answer?.key === key ? answer : null;
  return {
    data: current?.data,
    error: current?.round === round ? current.error : undefined,
    reload: () => setRound(round + 1),
  };
}
