import { readShares } from '../../commands/shareInbox';
import useRead from '../../hooks/useRead';
import { Notice } from '../common';

export default function WaitingShareNotice() {
  const { data: shares } = useRead(readShares, {}, ['shares']);
  return shares?.length ? <Notice message="What you shared is saved. Connect a blog to add it to a post." /> : null;
}
