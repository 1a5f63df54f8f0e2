import Camera from 'lucide-react-native/icons/camera';
import PenLine from 'lucide-react-native/icons/pen-line';
import Stamp from 'lucide-react-native/icons/stamp';
import Type from 'lucide-react-native/icons/type';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDisclosure } from '@/hooks/useDisclosure';
import { SignaturePicker } from '@/modules/signatures';
import type { ToolFormProps } from '@/modules/toolFlow';

import { useMarkEditor } from '../hooks/useMarkEditor';
import { MarkPictureSheet } from './MarkPictureSheet';
import { PlacementEditor } from './PlacementEditor';
import { TextMarkSheet } from './TextMarkSheet';

export function SignEditor(props: ToolFormProps): ReactElement {
  const { t } = useTranslation('pdfTools');
  const { editorProps, ...markActions } = useMarkEditor(props);
  const drawingSheet = useDisclosure();
  const pictureSheet = useDisclosure();
  return (
    <>
      <PlacementEditor
        {...editorProps}
        addActions={[
          { label: t('marks.draw'), icon: PenLine, onPress: drawingSheet.open },
          { label: t('marks.photo'), icon: Camera, onPress: pictureSheet.open },
        ]}
      />
      <SignaturePicker
        isVisible={drawingSheet.isOpen}
        onSelect={signature =>
          markActions.addMark({ kind: 'strokes', color: 'blue', ...signature })
        }
        onClose={drawingSheet.close}
      />
      <MarkPictureSheet kind="signature" sheet={pictureSheet} {...markActions} />
    </>
  );
}

export function TypeTextEditor(props: ToolFormProps): ReactElement {
  const { t } = useTranslation('pdfTools');
  const { editorProps, addMark } = useMarkEditor(props);
  const textSheet = useDisclosure();
  return (
    <>
      <PlacementEditor
        {...editorProps}
        addActions={[{ label: t('marks.addText'), icon: Type, onPress: textSheet.open }]}
      />
      <TextMarkSheet isStamp={false} sheet={textSheet} addMark={addMark} />
    </>
  );
}

export function StampEditor(props: ToolFormProps): ReactElement {
  const { t } = useTranslation('pdfTools');
  const { editorProps, ...markActions } = useMarkEditor(props);
  const textSheet = useDisclosure();
  const pictureSheet = useDisclosure();
  return (
    <>
      <PlacementEditor
        {...editorProps}
        addActions={[
          { label: t('marks.textStamp'), icon: Type, onPress: textSheet.open },
          { label: t('marks.seal'), icon: Stamp, onPress: pictureSheet.open },
        ]}
      />
      <TextMarkSheet isStamp sheet={textSheet} addMark={markActions.addMark} />
      <MarkPictureSheet kind="seal" sheet={pictureSheet} {...markActions} />
    </>
  );
}
