import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { SignInAccessoryProps } from '@/lib/services/services';

import { testLogins, testPassword } from './test-logins';

export function TestLoginButtons({ onSubmit }: SignInAccessoryProps): ReactElement {
  return (
    <Column gap="sm">
      <Text variant="eyebrow" align="center">
        Test logins
      </Text>
      <Row wrap justify="center">
        {testLogins.map(({ label, email }) => (
          <Button
            key={email}
            label={label}
            variant="secondary"
            size="compact"
            onPress={() => onSubmit({ email, password: testPassword })}
          />
        ))}
      </Row>
    </Column>
  );
}
