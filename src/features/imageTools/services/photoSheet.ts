import { type CaptionedPhoto, createPhotoGrid } from '@/modules/documents/blocks';
import type { Content } from '@contracts/documentWorker/layoutContent';

export const PHOTOS_PER_PAGE_CHOICES = [2, 4, 6] as const;
export type PhotosPerPage = (typeof PHOTOS_PER_PAGE_CHOICES)[number];

// Heights leave room for the title block, and for a caption and a stamp line under each photo.
const GRIDS: Record<PhotosPerPage, { columnCount: number; maxPhotoHeight: number }> = {
  2: { columnCount: 1, maxPhotoHeight: 285 },
  4: { columnCount: 2, maxPhotoHeight: 265 },
  6: { columnCount: 2, maxPhotoHeight: 158 },
};

/** Numbers the photos, so that a report can refer to them. */
export function createPhotoSheet(photos: CaptionedPhoto[], photosPerPage: PhotosPerPage): Content {
  const numberedPhotos = photos.map((photo, index) => ({
    ...photo,
    caption: `${index + 1}. ${photo.caption ?? ''}`.trim(),
  }));
  const pageCount = Math.ceil(photos.length / photosPerPage);
  return Array.from({ length: pageCount }, (_, pageIndex): Content => {
    const pagePhotos = numberedPhotos.slice(
      pageIndex * photosPerPage,
      (pageIndex + 1) * photosPerPage,
    );
    return {
      stack: [createPhotoGrid(pagePhotos, GRIDS[photosPerPage])],
      pageBreak: pageIndex > 0 ? 'before' : undefined,
    };
  });
}
