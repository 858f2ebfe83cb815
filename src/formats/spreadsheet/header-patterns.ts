import { toWords } from '../external/vocabulary';
import type { BatchField } from './batch-fields';

const ESTIMATE_WORD_PATTERN =
  /\b(est|estimated?|target|goal|expected|predicted|projected|planned|recipe|calc(ulated)?(?! abv))\b/;
const FIGURE_WORD_PATTERN = /\b(og|fg|gravity|abv)\b/;

/** Patterns for a column's `title`, the best match first. */
export const HEADER_PATTERNS: Partial<Record<BatchField, readonly RegExp[]>> = {
  name: [
    /^((our|my) )?((beer|batch|brew) )?(name|title)$/,
    /^(name of (the )?(beer|brew)|beer|bier|biere|cerveza|(bier|sud) ?na(me|am)|bezeichnung|naam|nom|nombre|nome|namn|navn|nazwa|nimi)$/,
    /^(batch|brew|sud)$/,
  ],
  recipeName: [/^((beer )?recipe( name)?|rezept|recept|recette|receta|kit( name)?)$/],
  style: [
    /^((beer|bjcp) )?style( name)?$/,
    /^((bier ?)?(stil|stijl|sorte|typ)|estilo|stile|styl|beer type|type of beer|bjcp|category)$/,
    /^(type|kind)$/,
  ],
  method: [
    /^((brew|brewing|mash) )?(method|methode|metodo|process)$/,
    /^((brew|recipe|batch) )?type$/,
  ],
  status: [/^((batch|brew|current) )?(status|state|stage|statut|estado)$/],
  brewDate: [
    /^(brew(ing|ed)? ?(date|day|on)|date (of )?brew(ed|ing)?|brewed|brau(datum|tag)|brouwda(tum|g)|brygg?e?(datum|dato|dag)|date de brassage)$/,
    /^(date started|start(ed| date)?|pitch(ed| date)|date pitched|brew)$/,
    /^(date|datum|dato|data|fecha|when)$/,
  ],
  dryHopDate: [/^(date )?dry ?hop(ped|ping)?( date| day| on)?$/],
  transferDate: [/^(date )?(transfer(red)?|rack(ed|ing)?|secondary)( date| day| on)?$/],
  bottleDate: [
    /^(date )?(bottl(ed?|ing)|packag(ed?|ing))( (or )?keg(ged|ging)?)?( date| day| on)?$/,
    /^(abgefullt|abfull(datum|ung)|botteldatum|gebotteld|embouteillage|keg(ged)? bottled?( date)?)$/,
  ],
  kegDate: [/^(date )?keg(ged|ging)?( date| day| on)?$/],
  readyDate: [/^(date )?(ready( to drink)?|tapped)( date| day| on)?$/],
  batchSize: [
    /^(batch (size|vol(ume)?)|size)( in)?( l|lit(re|er)s|gal(lons)?)?$/,
    /^(final|ferment[eo]r) (vol(ume)?|size)( l|gal)?$|^vol(ume)? (in|into|to) ferment[eo]r$/,
    /^(vol(ume|umen|ym|um)?|quant?ity|qty|amount|yield|(ausschlag)?menge|ausschlag|hoeveelheid|inhoud)( in)?( l|lit(re|er)s|gal(lons)?)?$/,
    /^(lit(re|er)s?|gal(lons)?)$/,
  ],
  sizeUnit: [/^((batch )?size |vol(ume)? )?units?$/],
  og: [
    /^((actual|measured|corrected) (og|original gravity)|(og|original gravity) (actual|measured))$/,
    /^(og|o g|(orig(inal)?|start(ing)?|initial) (gravity|sg|extract))( sg| plato| p| brix)?$/,
    /^(stammwurze|begin ?sg|densite initiale|densidad inicial|di|oe)$/,
  ],
  fg: [
    /^((actual|measured|corrected) (fg|final gravity)|(fg|final gravity) (actual|measured))$/,
    /^(fg|f g|(final|finish(ing)?|end(ing)?|terminal) (gravity|sg|extract))( sg| plato| p| brix)?$/,
    /^(restextrakt|eind ?sg|densite finale|densidad final|df|tg)$/,
  ],
  abvManual: [/^(manual abv|abv manual)$/],
  abv: [
    /^((actual|measured|final|calc(ulated)?) )?(abv|alc(ohol)?|alk(ohol)?|alcool)( vol| by volume| actual| percent)?$/,
  ],
  ibu: [/^(ibus?|bitterness( ibu)?|bittere|ebu)$/],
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
    /^(notes?|comments?|observations?|remarks|description|notizen|bemerkung(en)?|opmerkingen)$/,
  ],
};

const ALL_PATTERNS = Object.values(HEADER_PATTERNS).flat();

/** Reads the whole header, because the qualifier can be in brackets: 'OG (target)'. */
export function isEstimateHeader(header: string): boolean {
  const words = toWords(header);
  return ESTIMATE_WORD_PATTERN.test(words) && FIGURE_WORD_PATTERN.test(words);
}

export function isBatchTitle(title: string): boolean {
  return ALL_PATTERNS.some((pattern) => pattern.test(title)) || isEstimateHeader(title);
}

/** Returns the index of the first pattern of `field` that matches `title`, or -1. */
export function getHeaderRank(field: BatchField, title: string): number {
  return HEADER_PATTERNS[field]?.findIndex((pattern) => pattern.test(title)) ?? -1;
}
