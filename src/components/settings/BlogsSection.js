import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import { checkRoomForBlog, switchAccount } from '../../commands/accounts';
import { accessOf, readOnlyNotice } from '../../commands/gates';
import { PRO_ACCOUNTS } from '../../constants/limits';
import useAccount from '../../hooks/useAccount';
import useAction from '../../hooks/useAction';
import { selectAccounts, selectEntitlement } from '../../store/sessionSlice';
import { Chip, Icon, ListRow, Section } from '../common';
import BlogAvatar from './BlogAvatar';

const describe = (account, { isLocked }) =>
  [
    account.isDemo ? 'Demo · nothing is sent' : account.siteUrl.replace(/^https?:\/\//, ''),
    account.needsReconnect && 'Reconnect needed',
    isLocked && readOnlyNotice(),
  ]
    .filter(Boolean)
    .join('\n');

export default function BlogsSection() {
  const navigation = useNavigation();
  const { attempt } = useAction();
  const { account: showing, hasPro, canAddBlog } = useAccount();
  const accounts = useSelector(selectAccounts);
  const entitlement = useSelector(selectEntitlement);

  const addBlog = async () => (await attempt(checkRoomForBlog)).ok && navigation.navigate('Connect');

  return (
    <Section title="Blogs">
      {accounts.map((account) => {
        const isShowing = account.id === showing.id;
        return (
          <ListRow
            key={account.id}
            role="radio"
            aria-checked={isShowing}
            title={account.name}
            subtitle={describe(account, accessOf(account, accounts, entitlement))}
            left={<BlogAvatar account={account} />}
            right={
              <Icon
                name={isShowing ? 'checkmark-circle' : 'ellipse-outline'}
                tone={isShowing ? 'primary' : 'outline'}
              />
            }
            onPress={() => attempt(switchAccount, { accountId: account.id })}
          />
        );
      })}
      <ListRow
        icon="add"
        title="Add blog"
        value={hasPro ? `${accounts.filter(({ isDemo }) => !isDemo).length} of ${PRO_ACCOUNTS}` : undefined}
        right={!hasPro && !canAddBlog && <Chip label="Pro" tone="accent" />}
        onPress={addBlog}
      />
    </Section>
  );
}
