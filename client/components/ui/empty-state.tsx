import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { Button, type ButtonProps } from './button';
import { Icon, type IconName } from './icon';
import { Text } from './text';

interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  message?: string;
  action?: ButtonProps;
}

export function EmptyState({
  icon,
  title,
  message,
  action,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View className="grow items-center justify-center gap-2 px-4 py-8">
      <View className="mb-3 h-28 w-28 items-center justify-center rounded-full bg-surface">
        <View className="h-20 w-20 items-center justify-center rounded-full bg-primary-container">
          <Icon name={icon} size={40} color="primary" />
        </View>
      </View>
      <Text role="heading" variant="subheading" className="text-center">
        {title}
      </Text>
      {message !== undefined && (
        <Text color="text-muted" className="text-center">
          {message}
        </Text>
      )}
      {action && <Button className="mt-3 px-6" {...action} />}
      {children}
    </View>
  );
}
