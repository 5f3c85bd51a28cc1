import Button from './Button';
import Notice from './Notice';

/** The button that submits a `useForm`, under any failure that belongs to no field. */
export default function FormFooter({ form, label, kind = 'primary', onSubmit }) {
  return (
    <>
      {form.failure && <Notice tone="danger" text={form.failure} />}
      <Button kind={kind} label={label} busy={form.busy} onPress={() => form.submit(onSubmit)} />
    </>
  );
}
