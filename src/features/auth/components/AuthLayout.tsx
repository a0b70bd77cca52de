import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { Header, Screen, ScrollContent, Text } from '@/shared/ui';
import { Logo } from './Logo';

type Props = PropsWithChildren<{
  title: string;
  message: string;
  /** The first screen shows the logo instead of a back button. */
  isFirstScreen?: boolean;
  footer?: ReactNode;
}>;

export function AuthLayout({
  title,
  message,
  isFirstScreen,
  footer,
  children,
}: Props) {
  return (
    <Screen header={!isFirstScreen && <Header title="" />}>
      <ScrollContent>
        {isFirstScreen && (
          <View className="max-h-40 grow justify-end pb-1 pt-5">
            <Logo />
          </View>
        )}
        <View className="mb-3 gap-1.5">
          <Text variant={isFirstScreen ? 'hero' : 'title'} role="heading">
            {title}
          </Text>
          <Text variant="label" weight="regular" color="muted-foreground">
            {message}
          </Text>
        </View>
        <View className="grow gap-4">{children}</View>
        {footer}
      </ScrollContent>
    </Screen>
  );
}
