export * from './itemFiles';
export * from './itemKinds';
export * from './itemQueries';
export * from './itemService';
export * from './useItemActions';
export * from './useShareAction';
