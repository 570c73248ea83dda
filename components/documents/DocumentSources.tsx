import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Spinner } from '@/components/ui/Spinner';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { DocumentPicker } from '@/hooks/use-document-picker';
import { useOpenSettings } from '@/hooks/use-open-settings';

const sources = [
  { source: 'camera', icon: Camera },
  { source: 'library', icon: ImageIcon },
  { source: 'pdf', icon: FileText },
] as const;

export function DocumentSources({ picker }: { picker: DocumentPicker }): ReactElement {
  const { t } = useTranslation();
  const openSettings = useOpenSettings();
  const settingsAction = { label: t('common.openSettings'), onPress: () => void openSettings() };
  return (
    <>
      {picker.failure && (
        <Banner
          tone="danger"
          message={t(`documents.pickErrors.${picker.failure}`)}
          action={picker.failure === 'camera_denied' ? settingsAction : undefined}
        />
      )}
      {picker.isPicking && (
        <Row>
          <Spinner />
          <Text color="onSurfaceMuted">{t('documents.source.preparing')}</Text>
        </Row>
      )}
      <ListGroup variant="flush">
        {sources.map(({ source, icon }) => (
          <ListRow
            key={source}
            icon={icon}
            title={t(`documents.source.${source}`)}
            subtitle={source === 'pdf' ? t('documents.source.pdfLimit') : undefined}
            disabled={picker.isPicking}
            onPress={() => void picker.pick(source)}
          />
        ))}
      </ListGroup>
    </>
  );
}
