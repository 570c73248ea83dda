import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useDisplaySize } from '@/hooks/use-display-size';
import { useIsOnline } from '@/hooks/use-is-online';

import { Button, type ButtonProps } from './Button';
import { Row } from './Stack';
import { Text } from './Text';

interface ButtonPairProps {
  secondary: ButtonProps;
  primary: ButtonProps;
}

/** Two buttons on one line, or on two when their labels need it, above one offline reason. */
export function ButtonPair({ secondary, primary }: ButtonPairProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { isNarrow } = useDisplaySize();
  const buttons: ButtonProps[] = [{ variant: 'secondary', ...secondary }, primary];
  return (
    <>
      <Row wrap>
        {buttons.map(({ requiresNetwork, disabled, icon, ...buttonProps }, index) => (
          <Button
            key={index}
            {...buttonProps}
            icon={isNarrow ? undefined : icon}
            disabled={disabled || (requiresNetwork && !isOnline)}
            style={index === 0 ? styles.secondary : styles.primary}
          />
        ))}
      </Row>
      {!isOnline && buttons.some(({ requiresNetwork }) => requiresNetwork) && (
        <Text variant="caption" color="onSurfaceMuted" align="center">
          {t('common.offline.writeDisabled')}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  secondary: { flexGrow: 1, maxWidth: '100%' },
  primary: { flexGrow: 3, maxWidth: '100%' },
});
