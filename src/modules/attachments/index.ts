export * from './AttachmentRow';
export * from './listItemsById';
export * from './PhotoAttachments';
export * from './usePhotoCapture';
