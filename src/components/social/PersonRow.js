import { setFollowing } from '../../commands/social';
import useAction from '../../hooks/useAction';
import useIsCramped from '../../hooks/useIsCramped';
import { Button, Card, ListRow } from '../common';

export default function PersonRow({ accountId, person: { name, handle }, isFollowed, onChange }) {
  const { attempt, isBusy } = useAction();
  const place = useIsCramped() ? 'below' : 'right';
  const label = isFollowed ? 'Unfollow' : 'Follow';

  async function toggle() {
    const { ok } = await attempt(setFollowing, { accountId, handle, follow: !isFollowed });
    if (ok) onChange(!isFollowed);
  }

  const button = (
    <Button
      compact
      kind={isFollowed ? 'outlined' : 'filled'}
      label={label}
      aria-label={`${label} ${handle}`}
      disabled={isBusy}
      onPress={toggle}
    />
  );

  return (
    <Card padded={false}>
      <ListRow className="px-4" title={name} subtitle={handle} {...{ [place]: button }} />
    </Card>
  );
}
