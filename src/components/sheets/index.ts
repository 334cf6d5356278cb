export * from './ConfirmSheet';
export * from './MenuSheet';
export * from './Sheet';
export * from './SheetHost';
export * from './TextPromptSheet';
