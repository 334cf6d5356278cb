import type { ProductId } from '../../domain/products';
import type { StoreProduct } from '../../services/billing';

export const PRODUCT_LABELS: Record<ProductId, { title: string; description: string }> = {
  finish_first: { title: 'Finish this story', description: 'Write and complete every chapter' },
  story_slot: { title: 'One more story', description: 'One book, from start to finish' },
  full: { title: 'Full unlock', description: 'As many stories as you like' },
  ai_monthly: { title: 'Monthly plan', description: '100 requests every month' },
  ai_pack_20: { title: '20 requests', description: 'Pay once. They don’t expire' },
  ai_pack_100: { title: '100 requests', description: 'Pay once. They don’t expire' },
};

export function formatPrice({ productId, displayPrice }: StoreProduct): string {
  return productId === 'ai_monthly' ? `${displayPrice} a month` : displayPrice;
}
