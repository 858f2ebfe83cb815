import {
  type Method,
  type Milestone,
  MILESTONE_KINDS,
  type MilestoneKind,
  type Status,
  type TastingNote,
} from './batch';

export const METHOD_LABELS: Record<Method, string> = {
  extract: 'Extract',
  partial: 'Partial mash',
  allgrain: 'All-grain',
};

export const STATUS_LABELS: Record<Status, string> = {
  planned: 'Planned',
  brewing: 'Brewing',
  fermenting: 'Fermenting',
  conditioning: 'Conditioning',
  complete: 'Complete',
  dumped: 'Dumped',
};

export const MILESTONE_KIND_LABELS: Record<MilestoneKind, string> = {
  brew: 'Brew day',
  dryhop: 'Dry hop',
  transfer: 'Transfer',
  bottle: 'Bottle',
  keg: 'Keg',
  ready: 'Ready to drink',
  custom: 'Other',
};

export const TASTING_ASPECTS = ['appearance', 'aroma', 'flavour', 'mouthfeel', 'overall'] as const;
export type TastingAspect = (typeof TASTING_ASPECTS)[number] & keyof TastingNote;

export const TASTING_ASPECT_LABELS: Record<TastingAspect, string> = {
  appearance: 'Appearance',
  aroma: 'Aroma',
  flavour: 'Flavour',
  mouthfeel: 'Mouthfeel',
  overall: 'Overall',
};

export function getMilestoneLabel({ label, kind }: Pick<Milestone, 'label' | 'kind'>): string {
  return label || MILESTONE_KIND_LABELS[kind];
}

/** The kinds that a brewer can choose. The brew day is the batch's `brewDate`, not a milestone. */
export const SELECTABLE_MILESTONE_KINDS = MILESTONE_KINDS.filter((kind) => kind !== 'brew');
