import { useState } from 'react';
import useTask from './useTask';

/**
 * Text fields whose rules are `validate(values)`. Errors show after the first attempt, and the server's go beside the field
 * that it names. `field(name)` gives a TextField its props; `failure` is an error that belongs to no field.
 */
export default function useForm(initial, validate) {
  const [values, setValues] = useState(initial);
  const [attempted, setAttempted] = useState(null);
  const { busy, error, run } = useTask();
  const refusedField = error?.field in values ? error.field : null;
  const isRefused = refusedField && values[refusedField] === attempted[refusedField];
  const errors = attempted ? { ...(isRefused && { [refusedField]: error.message }), ...validate(values) } : {};
  return {
    values,
    busy,
    failure: error && !refusedField ? error.message : null,
    isChanged: Object.keys(initial).some((name) => values[name] !== initial[name]),
    field: (name) => ({
      value: values[name],
      error: errors[name],
      onChangeText: (text) => setValues((old) => ({ ...old, [name]: text })),
    }),
    submit(work) {
      setAttempted(values);
      if (!busy && Object.keys(validate(values)).length === 0) run(() => work(values));
    },
  };
}
