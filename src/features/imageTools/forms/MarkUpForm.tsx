import Check from 'lucide-react-native/icons/check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TextPromptSheet } from '@/components/TextPromptSheet';
import { Button } from '@/components/ui';
import type { Point } from '@/imaging/geometry';
import type { ToolFormProps } from '@/modules/toolFlow';
import { type MarkupColorName, markupColors } from '@/theme/imageColors';

import { AnnotationStage } from '../components/AnnotationStage';
import { EditorScreen } from '../components/EditorScreen';
import { MarkColorChooser, type MarkKind, MarkKindChooser } from '../components/MarkUpPalette';
import { useAnnotations } from '../hooks/useAnnotations';

const MAX_TEXT_LENGTH = 120;

export function MarkUpForm(props: ToolFormProps): ReactElement {
  const { t } = useTranslation('imageTools');
  const annotations = useAnnotations(props);
  const [kind, setKind] = useState<MarkKind>('arrow');
  const [colorName, setColorName] = useState<MarkupColorName>('red');
  const [textCenter, setTextCenter] = useState<Point | null>(null);
  const color = markupColors[colorName];
  const isEmpty = annotations.list.length === 0;

  return (
    <>
      <EditorScreen
        title={t('tools.markUp.title')}
        subtitle={t(kind === 'text' ? 'markUp.textHint' : 'markUp.dragHint')}
        imagePath={props.source.path}
        actions={[
          { icon: Undo2, label: t('markUp.undo'), isDisabled: isEmpty, onPress: annotations.undo },
        ]}
        footer={
          <>
            <MarkKindChooser value={kind} onChange={setKind} />
            <MarkColorChooser value={colorName} onChange={setColorName} />
            <Button
              icon={Check}
              label={t('tools.markUp.action')}
              isDisabled={isEmpty}
              onPress={annotations.apply}
            />
          </>
        }
      >
        {image => (
          <AnnotationStage
            image={image}
            annotations={annotations}
            strokeKind={kind === 'text' ? null : kind}
            color={color}
            onTap={setTextCenter}
          />
        )}
      </EditorScreen>
      {textCenter && (
        <TextPromptSheet
          isVisible
          title={t('markUp.kinds.text')}
          label={t('markUp.textLabel')}
          initialText=""
          maxLength={MAX_TEXT_LENGTH}
          onSubmit={text => annotations.add({ kind: 'text', color, center: textCenter, text })}
          onClose={() => setTextCenter(null)}
        />
      )}
    </>
  );
}
