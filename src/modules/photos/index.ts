export * from './imageFiles';
export * from './importPhoto';
export * from './photoQueries';
export * from './savePhoto';
export * from './useImageFonts';
export * from './useImageSize';
