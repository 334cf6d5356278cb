export const STORY_PRODUCT_IDS = ['finish_first', 'story_slot', 'full'] as const;
export const AI_PRODUCT_IDS = ['ai_monthly', 'ai_pack_20', 'ai_pack_100'] as const;
export const PRODUCT_IDS = [...STORY_PRODUCT_IDS, ...AI_PRODUCT_IDS] as const;

export type ProductId = (typeof PRODUCT_IDS)[number];
