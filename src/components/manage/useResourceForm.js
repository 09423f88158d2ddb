import { dequal } from 'dequal';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { fieldsOf } from '../../commands/manage/forms';
import { applyAction, saveItem } from '../../commands/manage/writes';
import useAction from '../../hooks/useAction';
import useFeedback from '../../hooks/useFeedback';
import useAskBeforeLeaving from '../../hooks/useAskBeforeLeaving';
import { keepEntries } from '../../utils/collections';

const KEEP_TYPING = { keepDirtyValues: true, keepErrors: true, keepIsSubmitted: true };

const capitalised = (text) => text[0].toUpperCase() + text.slice(1);

/** The state of a resource's form. When the site's newer copy arrives, it fills only the fields left untouched. */
export default function useResourceForm(source, form) {
  const { kind, noun } = source;
  const { attempt, isBusy } = useAction();
  const { toast, ask } = useFeedback();
  const [unsure, setUnsure] = useState([]);
  const held = source.valuesOf(form);
  const { control, handleSubmit, setError, clearErrors, setFocus, formState } = useForm({
    values: held,
    resetOptions: KEEP_TYPING,
  });
  const values = { ...held, ...useWatch({ control }) };
  const [seen, setSeen] = useState(held);
  const stillSeen = { ...held, ...keepEntries(seen, (_value, name) => formState.dirtyFields[name]) };
  if (!dequal(seen, stillSeen)) setSeen(stillSeen);
  const fields = fieldsOf(source, form, values);
  const leave = useAskBeforeLeaving(Object.keys(formState.dirtyFields).length > 0);

  function finish(done, remark) {
    toast(remark ? { message: remark, tone: 'warning' } : { message: capitalised(`${noun} ${done}`) });
    leave();
  }

  async function submit(typed) {
    const { ok, value, error } = await attempt(saveItem, { kind, form, values: typed, seen, unsure }, { setError });
    if (ok) return finish(form.item ? 'saved' : (source.submitNew?.done ?? 'created'), value.remark);
    if (error.unsure) setUnsure([...unsure, error.unsure]);
    const firstWrong = fields.find(({ name }) => error.fields?.[name]);
    return firstWrong && setFocus(firstWrong.name);
  }

  function save() {
    // An error left on a field that is no longer shown would stop the submit.
    clearErrors();
    return handleSubmit(submit)();
  }

  async function apply(action) {
    const choices = [
      { id: 'yes', label: action.label, kind: 'danger' },
      { id: 'no', label: 'Cancel', kind: 'outlined' },
    ];
    const question = { title: source.rowOf(form.item).title, message: action.confirm, choices };
    if (action.confirm && (await ask(question)) !== 'yes') return;
    if ((await attempt(applyAction, { kind, form, action })).ok) finish(action.done);
  }

  const { errors } = formState;
  return {
    control,
    fields,
    failure: errors.root?.message,
    hasFieldErrors: fields.some(({ name }) => errors[name]),
    isBusy,
    save,
    apply,
  };
}
