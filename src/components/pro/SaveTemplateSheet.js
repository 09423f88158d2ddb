import { useForm } from 'react-hook-form';

import { problemWith } from '../../commands/manage/fields';
import { TEMPLATE_NAME } from '../../commands/manage/kinds/templates';
import { saveTemplate, TEMPLATES_NEED } from '../../commands/templates';
import useAccount from '../../hooks/useAccount';
import useAction from '../../hooks/useAction';
import useFeedback from '../../hooks/useFeedback';
import { countOf } from '../../utils/text';
import { Button, FormField, Sheet } from '../common';
import useAskBeforeClosing from '../../hooks/useAskBeforeClosing';
import ProPrompt from './ProPrompt';

const NAME_RULES = { validate: (name) => problemWith(TEMPLATE_NAME, name) };

const REPLACE_QUESTION = {
  title: 'Replace the template of that name?',
  choices: [
    { id: 'replace', label: 'Replace', kind: 'danger' },
    { id: 'cancel', label: 'Cancel', kind: 'outlined' },
  ],
};

const resultToast = ({ photosLeftOut }) =>
  photosLeftOut
    ? { message: `Template saved without ${countOf(photosLeftOut, 'photo')} not yet uploaded.`, tone: 'warning' }
    : { message: 'Template saved' };

function OpenSheet({ onClose, accountId, getFields }) {
  const { isPro } = useAccount();
  const { attempt } = useAction();
  const { toast, ask } = useFeedback();
  const { control, handleSubmit, setError, formState } = useForm({ defaultValues: { name: '' } });
  const close = useAskBeforeClosing(formState.isDirty, onClose);

  const submit = handleSubmit(async ({ name }) => {
    const save = async (ctx, { replace }) => saveTemplate(ctx, { accountId, name, replace, fields: await getFields() });
    let result = await attempt(save, {}, { setError });
    if (result.error?.code === 'name-taken' && (await ask(REPLACE_QUESTION)) === 'replace') {
      result = await attempt(save, { replace: true });
    }
    if (!result.ok) return;
    toast(resultToast(result.value));
    onClose();
  });

  return (
    <Sheet visible title="Save as template" onClose={close}>
      {isPro ? (
        <>
          <FormField
            control={control}
            name="name"
            label="Template name"
            hint="It keeps this post's title, body and tags, on this phone."
            rules={NAME_RULES}
            enterKeyHint="done"
            onSubmitEditing={submit}
          />
          <Button label="Save template" loading={formState.isSubmitting} onPress={submit} />
        </>
      ) : (
        <ProPrompt feature={TEMPLATES_NEED} />
      )}
    </Sheet>
  );
}

/** `getFields()` gives, or resolves with, the post's `{ title, lexical, tags }`. */
export default function SaveTemplateSheet({ visible, ...props }) {
  return visible ? <OpenSheet {...props} /> : null;
}
