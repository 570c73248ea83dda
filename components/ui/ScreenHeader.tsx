import { type Href } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { navigateBack } from '@/lib/navigation';
import { spacing } from '@/lib/theme';

import { IconButton } from './IconButton';
import { Column, Row } from './Stack';
import { Text } from './Text';

/** A longer title or eyebrow, such as a full name, is set smaller so that it stays whole. */
const LONG_TEXT_LENGTH = 40;

interface ScreenHeaderProps {
  title: string;
  eyebrow?: string;
  /** `tab` has the large title; `back` has the back button and a smaller one. */
  variant?: 'tab' | 'back';
  /** Where Back leads when a link opened the screen and there is no history. */
  fallbackHref?: Href;
  actions?: ReactNode;
}

export function ScreenHeader({
  title,
  eyebrow,
  variant = 'tab',
  fallbackHref,
  actions,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const backTitleVariant = title.length > LONG_TEXT_LENGTH ? 'label' : 'titleSmall';
  return (
    <Row gap="md" style={styles.header}>
      {variant === 'back' && (
        <IconButton
          icon={ChevronLeft}
          label={t('common.back')}
          onPress={() => navigateBack(fallbackHref)}
        />
      )}
      <Column gap="xxs" fill>
        {!!eyebrow && (
          <Text
            variant={eyebrow.length > LONG_TEXT_LENGTH ? 'caption' : 'eyebrow'}
            color="onSurfaceMuted"
            maxFontSizeMultiplier={1.4}
          >
            {eyebrow}
          </Text>
        )}
        <Text
          variant={variant === 'tab' ? 'title' : backTitleVariant}
          role="heading"
          aria-level={1}
          maxFontSizeMultiplier={1.4}
        >
          {title}
        </Text>
      </Column>
      {actions ? <Row>{actions}</Row> : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.sm },
});
