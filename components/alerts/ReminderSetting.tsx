import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { formatDuration } from '@/lib/format/durations';
import { usePreferencesStore } from '@/lib/stores/preferences-store';

const OFF = 'off';
const leadTimeOptions = [OFF, 30, 60, 120, 240, 720, 1440] as const;

export function ReminderSetting(): ReactElement {
  const { t } = useTranslation();
  const leadTime = usePreferencesStore((state) => state.reminderLeadMinutes) ?? OFF;
  const setLeadMinutes = usePreferencesStore((state) => state.setReminderLeadMinutes);
  const [isOpen, setIsOpen] = useState(false);

  function formatLeadTime(value: number | typeof OFF): string {
    if (value === OFF) return t('timeOff.reminder.off');
    return t('timeOff.reminder.before', { duration: formatDuration(value) });
  }

  return (
    <>
      <ListGroup>
        <ListRow
          icon={AlarmClock}
          title={t('timeOff.reminder.title')}
          subtitle={formatLeadTime(leadTime)}
          onPress={() => setIsOpen(true)}
        />
      </ListGroup>
      <OptionSheet<number | typeof OFF>
        visible={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('timeOff.reminder.title')}
        message={t('timeOff.reminder.message')}
        options={leadTimeOptions.map((value) => ({ value, label: formatLeadTime(value) }))}
        value={leadTime}
        onSelect={(value) => setLeadMinutes(value === OFF ? null : value)}
      />
    </>
  );
}
