import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

/** `value`, held as it was while another screen is in front, so that a hidden list does no work for each save. */
export default function useWhileFocused(value) {
  const isFocused = useIsFocused();
  const [held, setHeld] = useState(value);
  if (isFocused && held !== value) setHeld(value);
  return isFocused ? value : held;
}
