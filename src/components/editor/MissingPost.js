import { EmptyState } from '../common';

export default function MissingPost() {
  return (
    <EmptyState
      icon="document-outline"
      title="This post is not here"
      message="It was deleted, or it belongs to another blog."
    />
  );
}
