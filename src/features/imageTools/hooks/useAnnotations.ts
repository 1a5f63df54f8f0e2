import { useState } from 'react';

import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { type Annotation, renderAnnotatedImage, type ShapeKind } from '@/imaging/annotations';
import type { Point } from '@/imaging/geometry';
import { useImageFontLoader } from '@/modules/photos';
import { useServices } from '@/modules/services';
import type { ToolFormProps, ToolOutcome } from '@/modules/toolFlow';

import { editImage } from '../services/imageJobs';

export interface Annotations {
  list: Annotation[];
  add: (annotation: Annotation) => void;
  startStroke: (kind: ShapeKind | 'pen', color: string, point: Point) => void;
  /** Continues the newest annotation to `point`. */
  extendStroke: (point: Point) => void;
  undo: () => void;
  /** Burns the annotations into a copy of the tool's input. */
  apply: (notice?: ToolOutcome['notice']) => void;
}

function extendAnnotation(annotation: Annotation, point: Point): Annotation {
  if (annotation.kind === 'text') return annotation;
  if (annotation.kind === 'pen') return { ...annotation, points: [...annotation.points, point] };
  return { ...annotation, end: point };
}

export function useAnnotations({ source, hasResult, run }: ToolFormProps): Annotations {
  const services = useServices();
  const loadFonts = useImageFontLoader();
  const [list, setList] = useState<Annotation[]>([]);
  useDiscardGuard(list.length > 0 && !hasResult);

  const add = (annotation: Annotation): void => setList(current => [...current, annotation]);

  return {
    list,
    add,
    startStroke: (kind, color, point) =>
      add(
        kind === 'pen'
          ? { kind, color, points: [point] }
          : { kind, color, start: point, end: point },
      ),
    extendStroke: point =>
      setList(current => [
        ...current.slice(0, -1),
        ...current.slice(-1).map(newest => extendAnnotation(newest, point)),
      ]),
    undo: () => setList(current => current.slice(0, -1)),
    apply: notice =>
      run(async options => {
        const fonts = await loadFonts();
        const output = await editImage(
          services,
          source.path,
          image => renderAnnotatedImage(image, list, fonts),
          options,
        );
        return { outputs: [output], notice };
      }),
  };
}
