export * from './ItemPicker';
export * from './ItemRow';
export * from './ItemThumbnail';
export * from './SelectionMark';
