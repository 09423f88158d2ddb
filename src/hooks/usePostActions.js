import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext, useMemo } from 'react';

import { deletePost, undoDelete } from '../commands/deletePost';
import { cancelQueued } from '../commands/outbox';
import { unpublishPost } from '../commands/publish';
import { UNDO_WINDOW } from '../constants/timing';
import { isLive } from '../content/postFields';
import { copyText, openWebPage } from '../platform/links';
import useAccount from './useAccount';
import useAction from './useAction';
import useFeedback from './useFeedback';

const NO_DEMO_PAGE = {
  title: 'The demo has no web pages',
  message:
    'Its site lives inside this app, so there is no address to open or share. With your own blog, this leads to the post.',
  choices: [{ id: 'ok', label: 'OK', kind: 'filled' }],
};

/**
 * What can be done to a post from any menu. `menuFor(post)` gives ActionMenu entries, from a timeline row or a standing.
 * `before` runs ahead of anything that changes the post and may veto it; `onDeleted` follows a delete.
 */
export default function usePostActions({ before, onDeleted } = {}) {
  const navigation = useContext(NavigationContainerRefContext);
  const { attempt } = useAction();
  const { toast, ask } = useFeedback();
  const isDemo = Boolean(useAccount().account?.isDemo);

  return useMemo(() => {
    const change = async (command, localId) => (await before?.()) !== false && (await attempt(command, { localId })).ok;

    const view = (url) => (isDemo ? ask(NO_DEMO_PAGE) : attempt(() => openWebPage(url)));

    async function copyLink(url) {
      if (isDemo) await ask(NO_DEMO_PAGE);
      else if ((await attempt(() => copyText(url))).ok) toast({ message: 'Link copied' });
    }

    async function remove({ localId }) {
      if (!(await change(deletePost, localId))) return;
      const action = { label: 'Undo', onPress: () => attempt(undoDelete, { localId }) };
      toast({ message: 'Post deleted', tone: 'info', duration: UNDO_WINDOW, action });
      onDeleted?.();
    }

    async function unpublish({ localId, status }) {
      const label = status === 'scheduled' ? 'Unschedule' : 'Unpublish';
      const choices = [
        { id: 'yes', label, kind: 'danger' },
        { id: 'no', label: 'Cancel', kind: 'outlined' },
      ];
      const message = 'It goes back to being a draft that only staff can see.';
      if ((await ask({ title: `${label} this post?`, message, choices })) === 'yes')
        await change(unpublishPost, localId);
    }

    async function cancel({ localId }) {
      if (await change(cancelQueued, localId))
        toast({ message: 'Cancelled. Your text is kept on this phone.', tone: 'info' });
    }

    function menuFor(post) {
      const { localId, status, siteStatus, url, syncState } = post;
      const isQueued = post.isQueued ?? post.queued;
      const isOnSiteAs = (test) => siteStatus && test(siteStatus);
      const open = (screen) => async () => (await before?.()) !== false && navigation.navigate(screen, { localId });
      return [
        syncState === 'conflict' && {
          label: 'Resolve conflict',
          icon: 'git-compare-outline',
          onPress: open('Conflict'),
        },
        url && {
          label: isLive(siteStatus) ? 'View on site' : 'Preview on site',
          icon: 'open-outline',
          onPress: () => view(url),
        },
        isOnSiteAs(isLive) && { label: 'Copy link', icon: 'link-outline', onPress: () => copyLink(url) },
        { label: 'History', icon: 'time-outline', onPress: open('History') },
        isQueued && { label: 'Cancel upload', icon: 'close-circle-outline', onPress: () => cancel(post) },
        status !== 'draft' &&
          isOnSiteAs((each) => each === 'published' || each === 'scheduled') && {
            label: status === 'scheduled' ? 'Unschedule' : 'Unpublish',
            icon: 'eye-off-outline',
            onPress: () => unpublish(post),
          },
        { label: 'Delete', icon: 'trash-outline', danger: true, onPress: () => remove(post) },
      ];
    }

    return { menuFor, remove, cancel, view, copyLink };
  }, [ask, attempt, before, isDemo, navigation, onDeleted, toast]);
}
