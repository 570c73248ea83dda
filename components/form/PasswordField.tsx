import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';

import { TextField, type TextFieldProps } from './TextField';

interface PasswordFieldProps extends TextFieldProps {
  autoComplete: 'current-password' | 'new-password';
}

export function PasswordField(props: PasswordFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <TextField
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoCorrect={false}
      accessory={
        <IconButton
          variant="plain"
          color="onSurfaceMuted"
          icon={isRevealed ? EyeOff : Eye}
          label={t(isRevealed ? 'common.form.hidePassword' : 'common.form.showPassword')}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...props}
    />
  );
}
