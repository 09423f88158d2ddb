import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { selectSync } from '../../store/syncSlice';
import { countOf } from '../../utils/text';
import { AppText, ProgressBar } from '../common';

/** Shows only while an account's archive is first coming down. */
export default function PullProgress({ accountId, type, className = '' }) {
  const archive = useSelector((state) => {
    const sync = selectSync(state, accountId);
    return sync.pulling === type ? sync.archive : null;
  });
  if (!archive?.total) return null;

  const done = Math.min(archive.done, archive.total);
  return (
    <View className={`gap-1.5 ${className}`}>
      <AppText variant="caption">{`Downloading ${done.toLocaleString()} of ${countOf(archive.total, type)}`}</AppText>
      <ProgressBar value={done / archive.total} label="First download" />
    </View>
  );
}
