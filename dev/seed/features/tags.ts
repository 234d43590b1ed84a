import type { SeedContext } from '../seed-context';

const COLORS_BY_TAG = { birthday: '#F8BBD0', vacation: '#00796B', work: '#1565C0' };

export async function seedFeature({ engine }: SeedContext): Promise<void> {
  for (const [tag, color] of Object.entries(COLORS_BY_TAG)) {
    await engine.api.createTag({ tag, color });
  }
}
