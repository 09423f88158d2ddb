import { useState } from 'react';
import { useSelector } from 'react-redux';

import { chooseAiProvider, readAiSetup } from '../../commands/aiSettings';
import useAccount from '../../hooks/useAccount';
import useAction from '../../hooks/useAction';
import useRead from '../../hooks/useRead';
import { selectSettings } from '../../store/sessionSlice';
import { ChoiceGroup, ListRow, Section } from '../common';
import CloudKeySheet from './CloudKeySheet';

function describe(cloud, deviceEdits) {
  if (cloud?.hasKey) return `A passage or image goes to ${cloud.name} only when you ask for a suggestion.`;
  if (cloud) return `The ${cloud.name} key is no longer on this phone. Add it again below.`;
  return deviceEdits
    ? 'Writing edits run on this phone, and nothing leaves it. Alt text needs a key.'
    : 'Not supported on this phone. Gemini and Claude work with a key of your own.';
}

export default function AiSettingsSection() {
  const { aiProvider } = useSelector(selectSettings);
  const { account } = useAccount();
  const { attempt } = useAction();
  const { data, reload } = useRead(readAiSetup, {});
  const [editing, setEditing] = useState(null);
  if (!data) return null;

  const { clouds, deviceEdits } = data;
  const cloudOf = (provider) => clouds.find(({ id }) => id === provider);

  function choose(provider) {
    if (cloudOf(provider)?.hasKey === false) setEditing({ provider, thenChoose: true });
    else attempt(chooseAiProvider, { provider });
  }

  async function finishEditing({ isSaved }) {
    if (isSaved && editing.thenChoose) await attempt(chooseAiProvider, { provider: editing.provider });
    await reload();
    setEditing(null);
  }

  return (
    <>
      <Section title="AI" hint={account?.isDemo ? 'The demo never calls a cloud model, whichever you choose.' : null}>
        <ChoiceGroup
          label="AI provider"
          className="p-4"
          options={[
            { value: 'device', label: 'On-device' },
            ...clouds.map(({ id, name }) => ({ value: id, label: `${name} key` })),
          ]}
          value={aiProvider}
          onChange={choose}
          hint={describe(cloudOf(aiProvider), deviceEdits)}
        />
        {clouds.map(({ id, name, hasKey, modelId }) => (
          <ListRow
            key={id}
            icon="key-outline"
            title={name}
            subtitle={hasKey ? `Key saved · ${modelId}` : 'No key'}
            onPress={() => setEditing({ provider: id })}
          />
        ))}
      </Section>
      {editing ? (
        <CloudKeySheet
          cloud={cloudOf(editing.provider)}
          onSaved={() => finishEditing({ isSaved: true })}
          onClose={() => finishEditing({ isSaved: false })}
        />
      ) : null}
    </>
  );
}
