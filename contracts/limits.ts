/** Sizes are decimal, so that a file fits under either reading of a portal's limit. */
export const BYTES_PER_KB = 1_000;
export const BYTES_PER_MB = 1_000_000;

export const MAX_PDF_BYTES = 100 * BYTES_PER_MB;
export const MAX_PDF_PAGE_COUNT = 1_000;
export const MAX_IMAGE_PIXEL_COUNT = 110_000_000;
/** Larger images are subsampled natively before Skia or the document worker decodes them. */
export const MAX_DECODED_PIXEL_COUNT = 12_600_000;
export const MAX_GEO_FILE_BYTES = 25 * BYTES_PER_MB;
export const MAX_CORNER_COUNT = 5_000;
export const MAX_GATA_LIST_BYTES = 5 * BYTES_PER_MB;
export const MAX_GATA_LIST_ROW_COUNT = 20_000;
export const MAX_SHARE_BYTES = 200 * BYTES_PER_MB;
