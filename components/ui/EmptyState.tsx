import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing, type Tone } from '@/lib/theme';

import { Button, type ButtonProps } from './Button';
import { IconTile } from './IconTile';
import { Column } from './Stack';
import { Text } from './Text';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  tone?: Tone;
  action?: ButtonProps;
  /** Further actions, under the first. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  tone = 'accent',
  action,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <Column gap="lg" style={styles.container}>
      <IconTile icon={icon} tone={tone} size={64} />
      <Column gap="xs" style={styles.texts}>
        <Text variant="heading" align="center" role="heading" aria-level={2}>
          {title}
        </Text>
        {!!message && (
          <Text color="onSurfaceVariant" align="center">
            {message}
          </Text>
        )}
      </Column>
      {action && <Button style={styles.action} {...action} />}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', paddingHorizontal: spacing.lg, paddingVertical: spacing.xxl },
  texts: { width: '100%', maxWidth: 320 },
  action: { minWidth: 180, maxWidth: '100%' },
});
