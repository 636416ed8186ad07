import { normalizeText } from '@fingerpost/domain/text';
import type { Tone } from '@/styles';
import type { IconName } from '../base/Icon';

interface CategoryAppearance {
  icon: IconName;
  tone: Tone;
}

// Councils name their own categories, so the match is by keyword. The first match wins.
const APPEARANCES: [keywords: RegExp, icon: IconName, tone: Tone][] = [
  [/cafe|coffee|baker/, 'coffee', 'orange'],
  [/grocer|market|produce|butcher|deli\b/, 'basket', 'success'],
  [/restaurant|dining|food|\beat|takeaway/, 'silverware-fork-knife', 'danger'],
  [/\b(pubs?|bars?|wine|drinks?)\b/, 'glass-wine', 'violet'],
  [/health|medic|pharma|dent|doctor/, 'medical-bag', 'teal'],
  [/hair|beauty|barber/, 'content-cut', 'violet'],
  [/fitness|sport|gym|recreation/, 'dumbbell', 'info'],
  [/\b(pets?|vets?)\b|animal/, 'paw', 'orange'],
  [/trade|hardware|repair|garden/, 'hammer-wrench', 'warning'],
  [/professional|legal|financ|bank|estate/, 'briefcase', 'info'],
  [/child|famil|youth/, 'human-male-female-child', 'orange'],
  [/senior|aged|older|support|disab/, 'hand-heart', 'violet'],
  [/transport|travel|auto|\bcars?\b/, 'bus', 'info'],
  [/waste|environment|recycl/, 'recycle', 'success'],
  [/learn|educat|librar|book|school/, 'book-open-variant', 'teal'],
  [/shop|retail|fashion|gift/, 'shopping', 'warning'],
];

// Each keystroke of a search asks for several of the same few categories.
const appearancesByCategory = new Map<string, (typeof APPEARANCES)[number] | undefined>();

function findAppearance(category: string) {
  if (!appearancesByCategory.has(category)) {
    const normalizedCategory = normalizeText(category);
    appearancesByCategory.set(
      category,
      APPEARANCES.find(([keywords]) => keywords.test(normalizedCategory)),
    );
  }
  return appearancesByCategory.get(category);
}

export function getCategoryAppearance(
  category: string,
  defaultIcon: IconName = 'storefront',
): CategoryAppearance {
  const [, icon = defaultIcon, tone = 'success'] = findAppearance(category) ?? [];
  return { icon, tone };
}

export function getServiceAppearance(category: string): CategoryAppearance {
  return getCategoryAppearance(category, 'hand-heart');
}
