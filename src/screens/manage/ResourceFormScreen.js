import { useState } from 'react';

import { readForm, refreshForm } from '../../commands/manage/forms';
import { kindNamed } from '../../commands/manage/kinds';
import { messageFor } from '../../commands/manage/refusals';
import { ErrorState, Header, Screen, Skeleton } from '../../components/common';
import ResourceForm from '../../components/manage/ResourceForm';
import ResourceGate from '../../components/manage/ResourceGate';
import useRead from '../../hooks/useRead';

function FormLoader({ source, accountId, id, onBack }) {
  const { kind, noun, createLabel = `New ${noun}` } = source;
  const cached = useRead(readForm, { accountId, kind, id }, ['resources', 'templates', 'accounts']);
  const refresh = useRead(refreshForm, { accountId, kind, id });

  // If the item is deleted meanwhile, the form stays, and with it whatever was typed.
  const [form, setForm] = useState(null);
  if (cached.data && cached.data !== form && (cached.data.item || !id)) setForm(cached.data);

  const header = <Header title={id ? `Edit ${noun}` : createLabel} onBack={onBack} />;
  if (form)
    return <ResourceForm source={source} form={form} header={header} onRetry={refresh.error && refresh.reload} />;

  const error = cached.error ?? refresh.error;
  const isMissing = source.local && cached.data;
  return (
    <Screen scroll header={header}>
      {error ? <ErrorState message={messageFor(source, error)} onRetry={refresh.reload} /> : null}
      {isMissing ? <ErrorState message={`That ${noun} has been deleted.`} /> : null}
      {error || isMissing ? null : <Skeleton rows={3} />}
    </Screen>
  );
}

export default function ResourceFormScreen({ navigation, route }) {
  const { kind, id } = route.params ?? {};
  const source = kindNamed(kind)?.fieldsOf && kindNamed(kind);
  return (
    <ResourceGate source={source}>
      {(account) => (
        <FormLoader key={`${kind}/${id}`} source={source} accountId={account.id} id={id} onBack={navigation.goBack} />
      )}
    </ResourceGate>
  );
}
