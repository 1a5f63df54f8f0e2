import Folder from 'lucide-react-native/icons/folder';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/ui';
import { CaptureChip } from '@/modules/capture';
import { useWorkFileTitle } from '@/modules/workFiles';

import type { CaptureTarget } from '../hooks/useCaptureTarget';

interface CaptureTargetBarProps {
  target: CaptureTarget;
  hasStamp: boolean;
  onChangeWorkFile: () => void;
  onChangeSubject: () => void;
}

export function CaptureTargetBar({
  target,
  hasStamp,
  onChangeWorkFile,
  onChangeSubject,
}: CaptureTargetBarProps): ReactElement {
  const { t } = useTranslation('camera');
  const title = useWorkFileTitle(target.workFileId);
  const subjectText = [target.subject.village, target.subject.gata].filter(Boolean).join(' · ');
  return (
    <Row isWrapping gap="xxs" style={styles.bar}>
      <CaptureChip
        icon={Folder}
        text={title}
        label={t('controls.saveTo', { title })}
        onPress={onChangeWorkFile}
      />
      {hasStamp && (
        <CaptureChip
          icon={MapPin}
          text={subjectText || t('controls.addVillage')}
          label={t('controls.editStamp')}
          onPress={onChangeSubject}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ bar: { justifyContent: 'center' } });
