import { toWords } from '../external/vocabulary';
import type { BatchField } from './batch-fields';

// These strings are alternatives of a regular expression, for text that `toWords` has normalized.
const ESTIMATE_WORDS =
  'est|estimated?|targets?|goal|exp|expected|predicted|projected|plan(ned)?|recipe|calc(ulated)?(?! abv)|soll|ziel|geplant|doel|verwachte?|gepland|cible|prevue?|theorique|estimee?';
const MEASUREMENT_WORDS =
  'act|actuals?|measured|corrected|ist|gemessen|gemeten|werkelijke?|mesuree?|reel(le)?';
const OG_TITLES =
  'og|o g|(orig(inal)?|start(ing)?|initial|begin) ?(gravity|sg|extract)|stammwurze|stw|densite initiale|densidad inicial|di|oe';
const FG_TITLES =
  'fg|f g|(final|finish(ing)?|end(ing)?|eind|terminal) ?(gravity|sg|extract)|restextrakt|densite finale|densidad final|df|tg';

const ESTIMATE_WORD_PATTERN = new RegExp(`\\b(${ESTIMATE_WORDS})\\b`);
const FIGURE_WORD_PATTERN = new RegExp(`\\b(${OG_TITLES}|${FG_TITLES}|sg|gravity|abv)\\b`);
const ESTIMATE_LABEL_PATTERN = new RegExp(`^(${ESTIMATE_WORDS})( values)?$`);
const MEASUREMENT_LABEL_PATTERN = new RegExp(`^(${MEASUREMENT_WORDS}|results?)( values)?$`);

/** A title that says it is measured outranks a plain one. */
function createGravityPatterns(titles: string): RegExp[] {
  return [
    new RegExp(`^((${MEASUREMENT_WORDS}) (${titles})|(${titles}) (${MEASUREMENT_WORDS}))$`),
    new RegExp(`^(${titles})( sg| plato| p| brix)?$`),
  ];
}

/** Patterns for a column's `title`, the best match first. */
export const HEADER_PATTERNS: Partial<Record<BatchField, readonly RegExp[]>> = {
  name: [
    /^((our|my) )?((beer|batch|brew) )?(name|title)$/,
    /^(name of (the )?(beer|brew)|beer|bier|biere|cerveza|(bier|sud) ?na(me|am)|bezeichnung|naam|nom( de la biere| du brassin)?|nombre|nome|namn|navn|nazwa|nimi)$/,
    /^(batch|brew|sud)$/,
  ],
  recipeName: [/^((beer )?recipe( name)?|rezept|recept|recette|receta|kit( name)?)$/],
  style: [
    /^((beer|bjcp) )?style( name)?$/,
    /^((bier ?)?(stil|stijl|sorte|soort|typ)|biertype|estilo|stile|styl|beer type|type of beer|bjcp|category)$/,
    /^(type|kind)$/,
  ],
  method: [
    /^((brew|brewing|mash) )?(method|methode|metodo|process)$/,
    /^((brew|recipe|batch) )?type$/,
  ],
  status: [/^((batch|brew|current) )?(status|state|stage|statut|estado)$/],
  brewDate: [
    /^(brew(ing|ed)? ?(date|day|on|at)|date (of )?brew(ed|ing)?|brewed|brau(datum|tag)|gebraut( am)?|brouwda(tum|g)|gebrouwen( op)?|brygg?e?(datum|dato|dag)|(date (de |du )?)?brassage|date (de |du )?brassin|brassee? le)$/,
    /^(date started|start(ed| date)?|pitch(ed| date)|date pitched|brew)$/,
    /^(date|datum|dato|data|fecha|when)$/,
  ],
  dryHopDate: [/^(date )?dry ?hop(ped|ping)?( date| day| on)?$/],
  transferDate: [/^(date )?(transfer(red)?|rack(ed|ing)?|secondary)( date| day| on)?$/],
  bottleDate: [
    /^(date )?(bottl(ed?|ing)|packag(ed?|ing))( (or )?keg(ged|ging)?)?( date| day| on| at)?$/,
    /^(abgefullt( am)?|abfull(datum|tag|ung)|botteldatum|gebotteld( op)?|(date de? )?(embouteillage|mise en bouteilles?)|keg(ged)? bottled?( date)?)$/,
  ],
  kegDate: [/^(date )?keg(ged|ging)?( date| day| on)?$/],
  readyDate: [/^(date )?(ready( to drink)?|tapped)( date| day| on)?$/],
  batchSize: [
    /^(batch (size|vol(ume)?)|size)( in)?( l|lit(re|er)s|gal(lons)?)?$/,
    /^(final|ferment[eo]r) (vol(ume)?|size)( l|gal)?$|^vol(ume)? (in|into|to) ferment[eo]r$/,
    /^(vol(ume|umen|ym|um)?|quant?ity|qty|amount|yield|(ausschlag)?menge|ausschlag|hoeveelheid|inhoud)( in)?( l|lit(re|er)s|gal(lons)?)?$/,
    /^((aantal )?lit(re|er)s?|gal(lons)?)$/,
  ],
  sizeUnit: [/^((batch )?size |vol(ume)? )?units?$/],
  // Beside FG, British brewers write SG for the starting gravity.
  og: [...createGravityPatterns(OG_TITLES), /^sg$/],
  fg: createGravityPatterns(FG_TITLES),
  abvManual: [/^(manual abv|abv manual)$/],
  abv: [
    /^((actual|measured|final|calc(ulated)?) )?(abv|alc(ohol)?|alk(ohol)?|(taux d )?alcool)( vol| abv| by volume| actual| percent)?$/,
  ],
  ibu: [/^(ibus?|bitterness( ibu)?|bittere|bitterheid|amertume|ebu)$/],
  color: [/^(colou?r|farbe|kleur|couleur)( srm| ebc)?$|^(srm|ebc)$/],
  yeast: [/^(yeasts?( strain| name| used| type)?|strain|hefe|gist|levure|levadura|jast|gjaer)$/],
  expectedAttenuation: [/^((expected|yeast|est(imated)?) attenuation)$/],
  rating: [
    /^((my|overall|taste) )?(rating|score|stars|bewertung|cijfer)( (out of|of|1|0)? ?\d+)?$/,
  ],
  tags: [/^(tags?|labels?|keywords)$/],
  batchId: [/^batch id$/],
  tastingNotes: [/^(tast(e|ing)( notes?)?|review|verdict)$/],
  recipe: [
    /^((beer )?recipe|ingredients|grain ?bill|grains?|grist|malts?|fermentables|hops?( schedule| used)?|adjuncts)$/,
  ],
  observations: [
    /^(notes?|comments?|observations?|remarks|description|notizen|bemerkung(en)?|opmerking(en)?|commentaires?|remarques?)$/,
  ],
};

const ALL_PATTERNS = Object.values(HEADER_PATTERNS).flat();

/** Reads the whole header, because the qualifier can be in brackets: 'OG (target)'. */
export function isEstimateHeader(header: string): boolean {
  const words = toWords(header);
  return ESTIMATE_WORD_PATTERN.test(words) && FIGURE_WORD_PATTERN.test(words);
}

/** Whether `cells` label columns as estimates and as measurements, as 'Target,,Actual,' does. */
export function isQualifierRow(cells: readonly string[]): boolean {
  const labels = cells.map(toWords);
  return [ESTIMATE_LABEL_PATTERN, MEASUREMENT_LABEL_PATTERN].every((pattern) =>
    labels.some((label) => pattern.test(label)),
  );
}

export function isBatchTitle(title: string): boolean {
  return ALL_PATTERNS.some((pattern) => pattern.test(title)) || isEstimateHeader(title);
}

/** Returns the index of the first pattern of `field` that matches `title`, or -1. */
export function getHeaderRank(field: BatchField, title: string): number {
  return HEADER_PATTERNS[field]?.findIndex((pattern) => pattern.test(title)) ?? -1;
}
