import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { checkStyling } from '../../commands/accounts';
import useAccount from '../../hooks/useAccount';
import useAction from '../../hooks/useAction';
import { openWebPage } from '../../platform/links';
import { Chip, ListRow, Section } from '../common';
import BlogStyleSheet from './BlogStyleSheet';
import StaffTokenSheet from './StaffTokenSheet';

const describeStaff = ({ staffUser }) =>
  staffUser ? [staffUser.name, staffUser.role].filter(Boolean).join(' · ') : 'Adds traffic, comments and Social Web';

export default function ThisBlogSection() {
  const navigation = useNavigation();
  const { attempt } = useAction();
  const { account, isPro, isStaff } = useAccount();
  const [sheet, setSheet] = useState(null);
  const closeSheet = () => setSheet(null);

  return (
    <>
      <Section title="This blog">
        <ListRow title="Outbox" icon="cloud-upload-outline" onPress={() => navigation.navigate('Outbox')} />
        <ListRow
          title="Emoji and accent"
          icon="color-palette-outline"
          right={!isPro && <Chip label="Pro" tone="accent" />}
          onPress={async () => (await attempt(checkStyling, { accountId: account.id })).ok && setSheet('style')}
        />
        {!account.isDemo && [
          <ListRow
            key="staff"
            title={isStaff ? 'Replace staff token' : 'Add staff token'}
            icon="id-card-outline"
            subtitle={describeStaff(account)}
            onPress={() => setSheet('staff')}
          />,
          <ListRow
            key="reconnect"
            title="Reconnect"
            icon="key-outline"
            subtitle="Enter a new key or address"
            onPress={() => navigation.navigate('Connect', { accountId: account.id })}
          />,
          <ListRow
            key="site"
            title="Open site"
            icon="open-outline"
            onPress={() => attempt(() => openWebPage(account.siteUrl))}
          />,
        ]}
      </Section>
      {sheet === 'style' && <BlogStyleSheet account={account} onClose={closeSheet} />}
      {sheet === 'staff' && <StaffTokenSheet account={account} onClose={closeSheet} />}
    </>
  );
}
