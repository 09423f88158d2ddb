import EmptyState from './EmptyState';

export default function ErrorState({
  title = 'This could not be loaded',
  icon = 'alert-circle-outline',
  onRetry,
  ...props
}) {
  const retry = onRetry && { label: 'Try again', kind: 'outlined', icon: 'refresh', onPress: () => onRetry() };
  return <EmptyState icon={icon} title={title} action={retry} {...props} />;
}
