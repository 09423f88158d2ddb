import { View } from 'react-native';
import AppText from './AppText';
import Button from './Button';
import Icon from './Icon';

export default function EmptyState({
  icon = 'document-text-outline',
  title,
  message,
  action,
  className = '',
  children,
}) {
  return (
    <View className={`grow items-center justify-center gap-2 px-6 py-10 ${className}`}>
      <View className="mb-2 h-20 w-20 items-center justify-center rounded-full bg-sunken">
        <Icon name={icon} size={36} tone="muted" />
      </View>
      <AppText variant="heading" className="w-full text-center">
        {title}
      </AppText>
      {message ? (
        <AppText tone="muted" className="w-full max-w-xs text-center">
          {message}
        </AppText>
      ) : null}
      {action ? <Button className="mt-4" {...action} /> : null}
      {children}
    </View>
  );
}
