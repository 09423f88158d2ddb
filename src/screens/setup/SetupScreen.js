import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { connectSite, reconnectSite } from '../../commands/connect';
import { startDemo } from '../../commands/demo';
import { AppText, Button, FormField, IconButton, Screen } from '../../components/common';
import AppMark from '../../components/setup/AppMark';
import useAction from '../../hooks/useAction';
import { selectAccounts } from '../../store/sessionSlice';

export default function SetupScreen({ navigation, route }) {
  const accounts = useSelector(selectAccounts);
  const lapsed = accounts.find(({ id }) => id === route.params?.accountId);
  const connecting = useAction();
  const exploring = useAction();
  const { control, handleSubmit, setError } = useForm({
    defaultValues: { siteUrl: lapsed?.adminUrl ?? '', adminKey: '', staffToken: '' },
  });

  const connect = handleSubmit(async (form) => {
    const command = lapsed ? reconnectSite : connectSite;
    const { ok } = await connecting.attempt(command, { ...form, accountId: lapsed?.id }, { setError });
    if (ok && lapsed) navigation.goBack();
  });

  return (
    <Screen scheme="navy" scroll>
      {route.name === 'Connect' && <IconButton icon="chevron-back" label="Back" onPress={navigation.goBack} />}
      <View className="items-center">
        <AppMark />
        <AppText variant="title">Connect your blog</AppText>
      </View>
      <FormField control={control} name="siteUrl" label="Site URL" inputMode="url" autoCapitalize="none" />
      <FormField
        control={control}
        name="adminKey"
        label="Admin API key"
        hint="In Ghost: Settings › Integrations › Add custom integration."
        secure
      />
      <FormField
        control={control}
        name="staffToken"
        label="Staff token"
        hint="Optional. In Ghost: Your profile › Staff access token."
        secure
      />
      <Button label="Connect" kind="accent" loading={connecting.isBusy} onPress={connect} />
      {!lapsed && (
        <Button
          label="Explore demo"
          kind="outlined"
          loading={exploring.isBusy}
          onPress={() => exploring.attempt(startDemo)}
        />
      )}
    </Screen>
  );
}
