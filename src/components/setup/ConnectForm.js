import { useForm } from 'react-hook-form';
import { View } from 'react-native';

import { connectSite, reconnectSite } from '../../commands/connect';
import { startDemo } from '../../commands/demo';
import useAction from '../../hooks/useAction';
import useFeedback from '../../hooks/useFeedback';
import useAskBeforeLeaving from '../../hooks/useAskBeforeLeaving';
import { Button, FormField } from '../common';
import CredentialField from './CredentialField';

const FIELDS = ['siteUrl', 'adminKey', 'staffToken'];

/** Connects a new blog, or with `account` gives that one new credentials. A success leaves the screen. */
export default function ConnectForm({ account }) {
  const { toast } = useFeedback();
  const { attempt, isBusy } = useAction();
  const demo = useAction();
  const { control, handleSubmit, setError, setFocus, formState } = useForm({
    defaultValues: { siteUrl: account?.adminUrl ?? '', adminKey: '', staffToken: '' },
  });
  const leave = useAskBeforeLeaving(formState.isDirty);

  async function send(form) {
    const command = account ? reconnectSite : connectSite;
    const { ok, error } = await attempt(command, { ...form, accountId: account?.id }, { setError });
    if (ok && account) toast({ message: `${account.name} is reconnected` });
    if (ok) leave();
    else if (error.fields) setFocus(FIELDS.find((name) => error.fields[name]));
  }

  const connect = () => !isBusy && !demo.isBusy && handleSubmit(send)();
  const explore = async () => (await demo.attempt(startDemo)).ok && leave();

  return (
    <View className="gap-4">
      <FormField
        control={control}
        name="siteUrl"
        label="Site URL"
        placeholder="example.com"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="url"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('adminKey')}
      />
      <CredentialField control={control} name="adminKey" enterKeyHint="go" onSubmitEditing={connect} />
      <CredentialField
        control={control}
        name="staffToken"
        note="Optional. It adds traffic, comments and Social Web, and can stand in for the key."
        enterKeyHint="go"
        onSubmitEditing={connect}
      />
      <View className="gap-3 pt-2">
        <Button label="Connect" kind="accent" loading={isBusy} disabled={demo.isBusy} onPress={connect} />
        {!account && (
          <Button label="Explore demo" kind="outlined" loading={demo.isBusy} disabled={isBusy} onPress={explore} />
        )}
      </View>
    </View>
  );
}
