import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Text } from '@/components/ui';
import type { ToolFormProps } from '@/modules/toolFlow';
import { imageColors } from '@/theme/imageColors';

import { AnnotationStage } from '../components/AnnotationStage';
import { EditorScreen } from '../components/EditorScreen';
import { useAnnotations } from '../hooks/useAnnotations';

export function HideDetailsForm(props: ToolFormProps): ReactElement {
  const { t } = useTranslation('imageTools');
  const annotations = useAnnotations(props);
  const isEmpty = annotations.list.length === 0;
  return (
    <EditorScreen
      title={t('tools.hideDetails.title')}
      subtitle={t('hideDetails.hint')}
      imagePath={props.source.path}
      actions={[
        { icon: Undo2, label: t('markUp.undo'), isDisabled: isEmpty, onPress: annotations.undo },
      ]}
      footer={
        <>
          <Text variant="caption" color="textSecondary">
            {t('hideDetails.explanation')}
          </Text>
          <Button
            icon={props.tool.icon}
            label={t('tools.hideDetails.action')}
            isDisabled={isEmpty}
            onPress={() => annotations.apply({ tone: 'primary', message: t('hideDetails.done') })}
          />
        </>
      }
    >
      {image => (
        <AnnotationStage
          image={image}
          annotations={annotations}
          strokeKind="redaction"
          color={imageColors.black}
        />
      )}
    </EditorScreen>
  );
}
