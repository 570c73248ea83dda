import Clock from 'lucide-react-native/icons/clock';
import Mail from 'lucide-react-native/icons/mail';
import MoonStar from 'lucide-react-native/icons/moon-star';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useSaveAlertPreferences } from '@/hooks/use-alert-preferences';
import { useToast } from '@/hooks/use-toast';
import type { AlertPreferences, QuietHours } from '@/lib/api/generated';

import { QuietHoursSheet } from './QuietHoursSheet';

const defaultQuietHours: QuietHours = { startTime: '22:00', endTime: '07:00' };

interface OfferAlertsProps {
  savedPreferences: AlertPreferences;
}

export function OfferAlerts({ savedPreferences }: OfferAlertsProps): ReactElement {
  const { t } = useTranslation();
  const { showError } = useToast();
  const save = useSaveAlertPreferences();
  const [isEditing, setIsEditing] = useState(false);
  const preferences = save.isPending ? save.variables : savedPreferences;
  const { quietHours } = preferences;

  function saveChanges(changes: Partial<AlertPreferences>): Promise<unknown> {
    return save.mutateAsync({ ...preferences, ...changes });
  }

  return (
    <>
      <Banner icon={ShieldCheck} message={t('timeOff.promise')} />
      <SectionHeader title={t('timeOff.newOffers')} />
      <ListGroup>
        <SwitchRow
          icon={MoonStar}
          title={t('timeOff.quietHours.title')}
          subtitle={t('timeOff.quietHours.subtitle')}
          requiresNetwork
          value={quietHours !== undefined}
          onValueChange={(isOn) =>
            saveChanges({ quietHours: isOn ? defaultQuietHours : undefined }).catch(showError)
          }
        />
        {quietHours && (
          <ListRow
            icon={Clock}
            title={`${quietHours.startTime} – ${quietHours.endTime}`}
            subtitle={t('timeOff.quietHours.everyDay')}
            requiresNetwork
            onPress={() => setIsEditing(true)}
          />
        )}
        <SwitchRow
          icon={Mail}
          title={t('timeOff.urgentMail.title')}
          subtitle={t('timeOff.urgentMail.subtitle')}
          requiresNetwork
          value={preferences.mailUrgentOffers}
          onValueChange={(mailUrgentOffers) => saveChanges({ mailUrgentOffers }).catch(showError)}
        />
      </ListGroup>
      {quietHours && (
        <QuietHoursSheet
          visible={isEditing}
          quietHours={quietHours}
          onSave={(newQuietHours) => saveChanges({ quietHours: newQuietHours })}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
