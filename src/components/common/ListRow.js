import { Pressable, View } from 'react-native';
import useIsCramped from '../../hooks/useIsCramped';
import AppText from './AppText';
import { useRowPadding } from './contexts';
import Icon from './Icon';

export default function ListRow({
  title,
  subtitle,
  icon,
  left,
  value,
  right,
  below,
  onPress,
  danger,
  disabled,
  chevron = Boolean(onPress) && !danger && !right,
  className = '',
  ...props
}) {
  const isCramped = useIsCramped();
  const hasValue = Boolean(value) || value === 0;
  const frame = `min-h-14 flex-row items-center gap-3 py-2.5 ${useRowPadding()} ${disabled ? 'opacity-50' : ''} ${className}`;
  const content = (
    <>
      {left}
      {icon ? (
        <View
          className={`h-9 w-9 items-center justify-center rounded-full ${danger ? 'bg-danger-tint' : 'bg-primary-tint'}`}
        >
          <Icon name={icon} size={18} tone={danger ? 'danger' : 'primary'} />
        </View>
      ) : null}
      <View className="flex-1">
        <AppText variant="strong" tone={danger ? 'danger' : 'ink'} numberOfLines={isCramped ? 4 : 2}>
          {title}
        </AppText>
        {subtitle ? <AppText variant="caption">{subtitle}</AppText> : null}
        {hasValue && isCramped ? <AppText variant="caption">{value}</AppText> : null}
        {below ? <View className="items-start pt-1.5">{below}</View> : null}
      </View>
      {hasValue && !isCramped ? (
        <AppText variant="caption" numberOfLines={2} className="max-w-[45%] text-right">
          {value}
        </AppText>
      ) : null}
      {right ? <View>{right}</View> : null}
      {chevron ? <Icon name="chevron-forward" size={18} tone="muted" /> : null}
    </>
  );

  return onPress ? (
    <Pressable
      role="button"
      disabled={Boolean(disabled)}
      onPress={onPress}
      className={`active:opacity-60 ${frame}`}
      {...props}
    >
      {content}
    </Pressable>
  ) : (
    <View className={frame} {...props}>
      {content}
    </View>
  );
}
