import { Button, Notice, Screen } from '../common';
import ResourceField from './ResourceField';
import useResourceForm from './useResourceForm';

const NOT_FRESH = 'The latest could not be fetched, so details and choices may be missing or out of date.';

/** The one form of Manage, drawn from a resource's description. `onRetry` is given when its refresh failed. */
export default function ResourceForm({ source, form, header, onRetry }) {
  const { control, fields, failure, hasFieldErrors, isBusy, save, apply } = useResourceForm(source, form);
  const readOnlyReason = source.readOnlyReason?.(form);
  const note = readOnlyReason || source.noteOf?.(form);
  const actions = form.item && !readOnlyReason ? source.actionsOf(form) : [];
  const problem = failure ?? (hasFieldErrors && 'Not saved. Check the fields marked above.');

  const footer = fields.length > 0 && !readOnlyReason && (
    <>
      {problem ? <Notice tone="danger" message={problem} /> : null}
      <Button label={(!form.item && source.submitNew?.label) || 'Save'} loading={isBusy} onPress={save} />
    </>
  );

  return (
    <Screen scroll header={header} footer={footer}>
      {onRetry ? <Notice tone="warning" message={NOT_FRESH} action={{ label: 'Try again', onPress: onRetry }} /> : null}
      {note ? <Notice message={note} /> : null}
      {fields.map((field) => (
        <ResourceField key={field.name} control={control} field={field} readOnly={readOnlyReason} />
      ))}
      {actions.map((action) => (
        <Button
          key={action.label}
          label={action.label}
          kind={action.confirm ? 'danger' : 'outlined'}
          disabled={isBusy}
          onPress={() => apply(action)}
        />
      ))}
    </Screen>
  );
}
