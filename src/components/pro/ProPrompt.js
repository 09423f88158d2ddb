import useUpgrade from '../../hooks/useUpgrade';
import { EmptyState } from '../common';

/** Stands in for a Pro feature. `feature` reads as "<feature> needs Pro." */
export default function ProPrompt({ feature, message }) {
  const upgrade = useUpgrade(feature);
  return (
    <EmptyState
      icon="lock-closed-outline"
      title={`${feature} needs Pro`}
      message={message}
      action={{ label: 'Upgrade', onPress: upgrade }}
    />
  );
}
